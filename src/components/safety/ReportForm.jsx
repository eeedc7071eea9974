import { useTranslation } from 'react-i18next';

import { MAX_NOTE_LENGTH } from '../../lib/limits';
import { styles } from '../../styles/components/safety/ReportForm.styles';
import FormField from '../forms/FormField';
import FormScrollView from '../forms/FormScrollView';
import SubmitBar from '../forms/SubmitBar';
import ReportReasonField from './ReportReasonField';

/** The fields `reason` and `details` of `control`, followed by `children` and the Send bar. */
export default function ReportForm({ control, onSubmit, children }) {
  const { t } = useTranslation('safety');

  function validateDetails(details, { reason }) {
    return reason !== 'other' || details.trim() !== '' || t('report.detailsRequired');
  }

  return (
    <>
      <FormScrollView contentContainerStyle={styles.content}>
        <FormField
          control={control}
          name="reason"
          component={ReportReasonField}
          label={t('report.reason')}
          rules={{ required: t('report.reasonRequired'), deps: 'details' }}
        />
        <FormField
          control={control}
          name="details"
          label={t('report.details')}
          hint={t('report.detailsHint')}
          rules={{ validate: validateDetails }}
          multiline
          maxLength={MAX_NOTE_LENGTH}
        />
        {children}
      </FormScrollView>
      <SubmitBar control={control} label={t('report.submit')} onPress={onSubmit} />
    </>
  );
}

import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_QUESTION_COUNT } from '../../../lib/limits';
import { createQuestionRow } from '../../../lib/waivers/questionForm';
import { styles } from '../../../styles/components/packageEditor/sections/WaiverFields.styles';
import FormField from '../../forms/FormField';
import FormSection from '../../forms/FormSection';
import Text from '../../ui/Text';
import Button from '../../ui/controls/Button';
import SectionHeader from '../../ui/layout/SectionHeader';
import QuestionCard from '../../waivers/QuestionCard';
import WaiverExportButton from '../../waivers/WaiverExportButton';

export default function WaiverFields({ form: { control }, tripPackage }) {
  const { t } = useTranslation('waivers');
  const { fields, append, remove } = useFieldArray({ control, name: 'questions' });

  return (
    <>
      <SectionHeader title={t('editor.questionsTitle')} />
      {fields.length === 0 ? <Text variant="secondary">{t('editor.questionsHint')}</Text> : null}
      {fields.map((field, index) => (
        <QuestionCard
          key={field.id}
          control={control}
          index={index}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < MAX_QUESTION_COUNT ? (
        <Button
          variant="outline"
          isSmall
          icon={Plus}
          label={t('editor.add')}
          onPress={() => append(createQuestionRow())}
        />
      ) : (
        <Text variant="secondary">{t('editor.limit', { limit: MAX_QUESTION_COUNT })}</Text>
      )}
      <FormSection title={t('editor.waiverTitle')}>
        <FormField
          control={control}
          name="waiver_text"
          isLabelHidden
          label={t('editor.waiverText')}
          placeholder={t('editor.waiverPlaceholder')}
          hint={t('editor.waiverHint')}
          multiline
          inputStyle={styles.waiverText}
        />
        {tripPackage?.has_signed_waivers ? (
          <WaiverExportButton filter={{ package_id: tripPackage.id }} />
        ) : null}
      </FormSection>
    </>
  );
}

import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { useTextDraft } from '../../hooks/forms/useTextDraft';
import FormField from '../forms/FormField';
import Sheet from '../sheets/Sheet';
import SubmitRow from '../forms/SubmitRow';
import SwitchRow from '../forms/SwitchRow';
import BlockReasonField from './BlockReasonField';
import DateTimeFields from '../forms/dates/DateTimeFields';

function TimeBlockForm({ date, today, reasonDraft, onSubmit }) {
  const { t } = useTranslation('calendar');
  const initialDate = date < today ? today : date;
  const form = useForm({
    defaultValues: {
      isAllDay: true,
      start_date: initialDate,
      start_time: '09:00',
      end_date: initialDate,
      end_time: '17:00',
      reason: reasonDraft.getText(),
    },
  });
  const { control } = form;
  const [isAllDay, startDate] = useWatch({ control, name: ['isAllDay', 'start_date'] });

  function keepEndAfterStart({ target }) {
    if (form.getValues('end_date') < target.value) form.setValue('end_date', target.value);
  }

  const submit = useFormSubmit(
    form,
    async ({ start_date, start_time, end_date, end_time, reason }) => {
      await onSubmit({ start_date, end_date, reason, ...(!isAllDay && { start_time, end_time }) });
      reasonDraft.setText('');
    },
  );

  return (
    <>
      <FormField
        control={control}
        name="isAllDay"
        component={SwitchRow}
        label={t('agenda.allDay')}
      />
      <DateTimeFields
        control={control}
        date={{
          name: 'start_date',
          label: t('timeBlock.startDate'),
          minDate: today,
          rules: { onChange: keepEndAfterStart },
        }}
        time={!isAllDay && { name: 'start_time', label: t('fields.startTime') }}
      />
      <DateTimeFields
        control={control}
        date={{ name: 'end_date', label: t('timeBlock.endDate'), minDate: startDate }}
        time={!isAllDay && { name: 'end_time', label: t('timeBlock.endTime') }}
      />
      <BlockReasonField control={control} name="reason" draft={reasonDraft} />
      <SubmitRow control={control} label={t('timeBlock.submit')} onPress={submit} />
    </>
  );
}

/** Props: `date` (the first suggestion), `today`, `onSubmit` (returns a promise), and Sheet's. */
export default function TimeBlockSheet({ date, today, onSubmit, ...sheetProps }) {
  const { t } = useTranslation('calendar');
  const reasonDraft = useTextDraft(date);

  return (
    <Sheet title={t('timeBlock.title')} subtitle={t('timeBlock.subtitle')} {...sheetProps}>
      <TimeBlockForm date={date} today={today} reasonDraft={reasonDraft} onSubmit={onSubmit} />
    </Sheet>
  );
}

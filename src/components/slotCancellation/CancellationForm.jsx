import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { formatTotals } from '../../lib/schedule/calendar';
import SubmitRow from '../forms/SubmitRow';
import MessageField from '../forms/MessageField';
import Text from '../ui/Text';
import CancellationSummary from './CancellationSummary';

/**
 * States what cancelling does and takes a message.
 * Props: `cancellation` (the preview), `draft`, `onSubmit({ message })` (returns a promise).
 */
export default function CancellationForm({ cancellation, draft, onSubmit }) {
  const { t } = useTranslation('calendar');
  const form = useForm({ defaultValues: { message: draft.getText() } });
  const { slot_count: count, refund_totals: refundTotals } = cancellation;
  const submitLabel =
    refundTotals.length > 0
      ? t('cancellation.submitWithRefund', { amount: formatTotals(refundTotals) })
      : t('cancellation.submit', { count });

  const submit = useFormSubmit(form, onSubmit);

  return (
    <>
      {cancellation.people_count > 0 ? (
        <>
          <CancellationSummary variant="inset" cancellation={cancellation} />
          <MessageField
            control={form.control}
            draft={draft}
            placeholder={t('cancellation.messagePlaceholder')}
          />
          <Text variant="secondary">{t('cancellation.effect')}</Text>
        </>
      ) : (
        <Text>{t('cancellation.effectWithoutGuests', { count })}</Text>
      )}
      <SubmitRow control={form.control} variant="danger" label={submitLabel} onPress={submit} />
    </>
  );
}

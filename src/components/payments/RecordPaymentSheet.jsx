import { useTranslation } from 'react-i18next';

import { useAmountForm } from '../../hooks/forms/useAmountForm';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { useSuccessFeedback } from '../../hooks/ui/useSuccessFeedback';
import { getWordingValues } from '../../lib/bookings/bookingText';
import { formatMoney } from '../../lib/format/money';
import Card from '../ui/Card';
import Sheet from '../sheets/Sheet';
import SubmitRow from '../forms/SubmitRow';
import SummaryRow from '../ui/SummaryRow';
import AmountField from './AmountField';

function PaymentForm({ booking, onSubmit }) {
  const { t } = useTranslation('booking');
  const { currency, due_cents: dueCents } = booking;
  const { form, amountCents } = useAmountForm({ currency, initialCents: dueCents });
  const submit = useFormSubmit(form, () => onSubmit(amountCents), { amount_cents: 'amount' });

  return (
    <>
      <AmountField
        form={form}
        label={t('payment.amount')}
        currency={currency}
        maxCents={dueCents}
        maxMessage={t('errors.payment_exceeds_due', { due_cents: dueCents, currency })}
        presets={[
          { label: t('presets.half'), amountCents: Math.round(dueCents / 2) },
          { label: t('presets.allDue'), amountCents: dueCents },
        ]}
      />
      <Card variant="inset">
        <SummaryRow
          isStrong
          label={t('payment.dueAfter')}
          value={formatMoney(Math.max(dueCents - amountCents, 0), currency)}
        />
      </Card>
      <SubmitRow
        control={form.control}
        label={t('payment.submit', { amountCents, currency })}
        onPress={submit}
      />
    </>
  );
}

/**
 * Records money received for an outside booking, confirms it and closes.
 * Props: `booking`, `mutation` (from `useRecordPayment`), `isOpen`, `onClose`.
 */
export default function RecordPaymentSheet({ booking, mutation, isOpen, onClose }) {
  const { t } = useTranslation('booking');
  const confirmSuccess = useSuccessFeedback();
  const values = getWordingValues(booking);

  async function savePayment(amountCents) {
    await mutation.mutateAsync({ bookingId: booking.id, amount_cents: amountCents });
    onClose();
    confirmSuccess(t('payment.saved', { ...values, amountCents }));
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      isDismissible={!mutation.isPending}
      title={t('payment.title')}
      subtitle={t('payment.subtitle', values)}
    >
      <PaymentForm booking={booking} onSubmit={savePayment} />
    </Sheet>
  );
}

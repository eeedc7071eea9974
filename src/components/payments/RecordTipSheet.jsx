import { useTranslation } from 'react-i18next';

import { useAmountForm } from '../../hooks/forms/useAmountForm';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { getWordingValues } from '../../lib/bookings/bookingText';
import { DEFAULT_PAYMENT_DETAILS, getPaymentDetails } from '../../lib/payments/bookingMoney';
import SubmitRow from '../forms/SubmitRow';
import Sheet from '../sheets/Sheet';
import PaymentDetailFields from './PaymentDetailFields';
import TipAmountField from './TipAmountField';

function TipForm({ booking, onSubmit }) {
  const { t } = useTranslation('payments');
  const { currency } = booking;
  const { form, amountCents } = useAmountForm({ currency, otherDefaults: DEFAULT_PAYMENT_DETAILS });
  const submit = useFormSubmit(form, (values) =>
    onSubmit({ amount_cents: amountCents, purpose: 'tip', ...getPaymentDetails(values) }),
  );
  const context = amountCents === 0 ? 'empty' : undefined;

  return (
    <>
      <TipAmountField form={form} booking={booking} />
      <PaymentDetailFields control={form.control} bookingId={booking.id} />
      <SubmitRow
        control={form.control}
        label={t('record.tip.submit', { amountCents, currency, context })}
        onPress={submit}
      />
    </>
  );
}

/** `onSubmit` takes a request body and may reject. Other props go to Sheet. */
export default function RecordTipSheet({ booking, onSubmit, ...sheetProps }) {
  const { t } = useTranslation('payments');
  const title = t('record.tip.title', getWordingValues(booking));

  return (
    <Sheet title={title} subtitle={t('record.tip.subtitle')} {...sheetProps}>
      <TipForm booking={booking} onSubmit={onSubmit} />
    </Sheet>
  );
}

import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { getWordingValues } from '../../lib/bookings/bookingText';
import {
  DEFAULT_PAYMENT_DETAILS,
  getPaymentDetails,
  getSettlement,
} from '../../lib/payments/bookingMoney';
import SubmitRow from '../forms/SubmitRow';
import Sheet from '../sheets/Sheet';
import PaymentDetailFields from './PaymentDetailFields';

function SettleForm({ booking, amountCents, onRefund }) {
  const { t } = useTranslation('payments');
  const form = useForm({ defaultValues: DEFAULT_PAYMENT_DETAILS });
  const submit = useFormSubmit(form, (values) =>
    onRefund({ ...getSettlement(booking), ...getPaymentDetails(values) }),
  );

  return (
    <>
      <PaymentDetailFields control={form.control} />
      <SubmitRow
        control={form.control}
        label={t('refund.submit.cash', { amountCents, currency: booking.currency })}
        onPress={submit}
      />
    </>
  );
}

/**
 * Records that the guide paid back the cash that is owed, or else a failed card refund. `onRefund`
 * takes a request body and may reject. Other props go to Sheet.
 */
export default function SettleRefundSheet({ booking, onRefund, ...sheetProps }) {
  const { t } = useTranslation('payments');
  const amountCents = getSettlement(booking)?.amount_cents ?? 0;
  const values = { ...getWordingValues(booking), amountCents };

  return (
    <Sheet title={t('settle.title', values)} subtitle={t('settle.subtitle')} {...sheetProps}>
      <SettleForm booking={booking} amountCents={amountCents} onRefund={onRefund} />
    </Sheet>
  );
}

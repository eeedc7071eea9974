import { useTranslation } from 'react-i18next';

import { useAmountForm } from '../../hooks/forms/useAmountForm';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { getWordingValues } from '../../lib/bookings/bookingText';
import { styles } from '../../styles/components/payments/RefundSheet.styles';
import FormField from '../forms/FormField';
import Sheet from '../sheets/Sheet';
import SubmitRow from '../forms/SubmitRow';
import SwitchRow from '../forms/SwitchRow';
import RefundFields, { getSeatCents } from './RefundFields';

function RefundForm({ booking, onRefund, onCancelBooking }) {
  const { t } = useTranslation('booking');
  const { currency, refundable_cents: refundableCents } = booking;
  const { form, values, amountCents } = useAmountForm({
    currency,
    initialCents: Math.min(getSeatCents(booking) ?? refundableCents, refundableCents),
    otherDefaults: { isCorrection: false, isCancellation: false },
  });
  const { isCorrection } = values;
  const canCancel =
    !isCorrection && amountCents === refundableCents && booking.allowed_actions.includes('cancel');
  const isCancellation = canCancel && values.isCancellation;

  const submit = useFormSubmit(form, () =>
    isCancellation
      ? onCancelBooking({ refund_cents: amountCents })
      : onRefund({ amount_cents: amountCents, is_correction: isCorrection }),
  );

  function getSubmitKey() {
    if (isCancellation) return 'cancellation';
    return isCorrection ? 'correction' : booking.source;
  }

  function renderSwitch(name, key) {
    return (
      <FormField
        control={form.control}
        name={name}
        component={SwitchRow}
        label={t(`refund.${key}.label`)}
        hint={t(`refund.${key}.hint`)}
        style={styles.switchRow}
      />
    );
  }

  return (
    <>
      <RefundFields
        form={form}
        booking={booking}
        amountCents={amountCents}
        purpose={isCorrection ? 'correction' : 'refund'}
      />
      {booking.source === 'outside' ? renderSwitch('isCorrection', 'correction') : null}
      {canCancel ? renderSwitch('isCancellation', 'alsoCancel') : null}
      <SubmitRow
        control={form.control}
        variant={isCancellation ? 'danger' : 'primary'}
        label={t(`refund.submit.${getSubmitKey()}`, { amountCents, currency })}
        onPress={submit}
      />
    </>
  );
}

/** `onRefund` and `onCancelBooking` take a request body and may reject. Other props go to Sheet. */
export default function RefundSheet({ booking, onRefund, onCancelBooking, ...sheetProps }) {
  const { t } = useTranslation('booking');
  const values = { ...getWordingValues(booking), paidCents: booking.paid_cents };
  const subtitle = [
    t(`refund.subtitle.${booking.source}`, values),
    booking.is_upcoming ? t('refund.staysBooked') : '',
  ];

  return (
    <Sheet title={t('refund.title', values)} subtitle={subtitle.join(' ').trim()} {...sheetProps}>
      <RefundForm booking={booking} onRefund={onRefund} onCancelBooking={onCancelBooking} />
    </Sheet>
  );
}

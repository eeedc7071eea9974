import { useTranslation } from 'react-i18next';

import { useAmountForm } from '../../hooks/forms/useAmountForm';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { getWordingValues } from '../../lib/bookings/bookingText';
import { getRefundBalance, getRefundMethod, getSeatCents } from '../../lib/payments/bookingMoney';
import { styles } from '../../styles/components/payments/RefundSheet.styles';
import FormField from '../forms/FormField';
import SubmitRow from '../forms/SubmitRow';
import SwitchRow from '../forms/SwitchRow';
import Sheet from '../sheets/Sheet';
import RefundFields from './RefundFields';

function RefundForm({ booking, purpose, onRefund, onCancelBooking }) {
  const { t } = useTranslation('payments');
  const { currency } = booking;
  const isTip = purpose === 'tip';
  const balance = getRefundBalance(booking, purpose);
  const { refundableCents } = balance;
  const seatCents = isTip ? null : getSeatCents(booking);
  const { form, values, amountCents } = useAmountForm({
    currency,
    initialCents: Math.min(seatCents ?? refundableCents, refundableCents),
    otherDefaults: { isCorrection: false, isCancellation: false },
  });
  const { isCorrection } = values;
  const isWholeRefund = !isTip && !isCorrection && amountCents === refundableCents;
  const canCancel = isWholeRefund && booking.allowed_actions.includes('cancel');
  const isCancellation = canCancel && values.isCancellation;

  const submit = useFormSubmit(form, () =>
    isCancellation
      ? onCancelBooking({ refund_cents: amountCents })
      : onRefund({
          amount_cents: amountCents,
          is_correction: isCorrection,
          ...(isTip && { purpose }),
        }),
  );

  function getSubmitKey() {
    if (isCancellation) return 'cancellation';
    return isCorrection ? `correction_${purpose}` : getRefundMethod(balance);
  }

  function renderSwitch(name, key) {
    return (
      <FormField
        control={form.control}
        name={name}
        component={SwitchRow}
        label={t(`refund.${key}.label`)}
        hint={t(`refund.${key}.hint`, { context: purpose })}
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
        kind={isCorrection ? 'correction' : 'refund'}
        purpose={purpose}
      />
      {balance.recordedCents > 0 ? renderSwitch('isCorrection', 'correction') : null}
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

/**
 * Refunds or corrects what was paid for `purpose`, 'trip' or 'tip'. `onRefund` and
 * `onCancelBooking` take a request body and may reject. Other props go to Sheet.
 */
export default function RefundSheet({
  booking,
  purpose = 'trip',
  onRefund,
  onCancelBooking,
  ...sheetProps
}) {
  const { t } = useTranslation('payments');
  const paidCents = purpose === 'tip' ? booking.tip_cents : booking.paid_cents;
  const values = { ...getWordingValues(booking), paidCents, context: purpose };
  const subtitle = [
    t(`refund.subtitle.${getRefundMethod(getRefundBalance(booking, purpose))}`, values),
    booking.is_upcoming ? t('refund.staysBooked') : '',
  ];

  return (
    <Sheet title={t('refund.title', values)} subtitle={subtitle.join(' ').trim()} {...sheetProps}>
      <RefundForm
        booking={booking}
        purpose={purpose}
        onRefund={onRefund}
        onCancelBooking={onCancelBooking}
      />
    </Sheet>
  );
}

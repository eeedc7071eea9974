import { useTranslation } from 'react-i18next';

import { formatMoney } from '../../lib/format/money';
import { getRefundBalance, getSeatCents } from '../../lib/payments/bookingMoney';
import AmountField from './AmountField';
import RefundEffects from './RefundEffects';

/**
 * The amount to refund on `booking`, and its effect.
 * @param {object} props
 * @param {number} props.amountCents The entered amount.
 * @param {'refund' | 'correction' | 'cancellation'} props.kind A cancellation may refund nothing.
 * @param {'trip' | 'tip'} [props.purpose]
 */
export default function RefundFields({ form, booking, amountCents, kind, purpose = 'trip' }) {
  const { t } = useTranslation('payments');
  const { currency } = booking;
  const balance = getRefundBalance(booking, purpose);
  const isCorrection = kind === 'correction';
  const maxCents = isCorrection ? balance.recordedCents : balance.refundableCents;
  const maxMessage = isCorrection
    ? t('errors.correction_exceeds_recorded', { recorded_cents: maxCents, currency })
    : t('booking:errors.refund_exceeds_balance', { refundable_cents: maxCents, currency });
  const seatCents = purpose === 'trip' ? getSeatCents(booking) : null;
  const firstPreset =
    kind === 'cancellation'
      ? { label: t('presets.none'), amountCents: 0 }
      : { label: t('presets.oneSeat'), amountCents: seatCents ?? 0 };
  const fullAmount = formatMoney(maxCents, currency, { compact: true });

  return (
    <>
      <AmountField
        form={form}
        label={t('refund.amount')}
        currency={currency}
        minCents={kind === 'cancellation' ? 0 : 1}
        maxCents={maxCents}
        maxMessage={maxMessage}
        presets={[
          firstPreset,
          { label: t('presets.half'), amountCents: Math.round(maxCents / 2) },
          { label: t('presets.full', { amount: fullAmount }), amountCents: maxCents },
        ]}
      />
      {amountCents <= maxCents ? (
        <RefundEffects booking={booking} amountCents={amountCents} kind={kind} purpose={purpose} />
      ) : null}
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { getWordingValues } from '../../lib/bookings/bookingText';
import { formatMoney } from '../../lib/format/money';
import { getRefundBalance, getSeatCents, splitRefund } from '../../lib/payments/bookingMoney';
import Card from '../ui/Card';
import SummaryRow from '../ui/SummaryRow';
import AmountField from './AmountField';

/** The rows of the summary, as `[key under refund.effects, amountCents]`. */
function listEffects(balance, amountCents, { kind, purpose }) {
  const remainingCents = balance.refundableCents - amountCents;
  const remainder = [
    kind === 'refund' && purpose === 'trip' ? 'remaining' : 'kept',
    remainingCents,
  ];
  if (kind === 'correction') return [[`correction_${purpose}`, amountCents], remainder];

  const { cardCents, cashCents } = splitRefund(balance, amountCents);
  const hasCard = balance.refundableCents > balance.recordedCents;
  return [
    hasCard && ['card', cardCents],
    (cashCents > 0 || !hasCard) && ['cash', cashCents],
    remainder,
  ].filter(Boolean);
}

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
        <Card variant="inset">
          {listEffects(balance, amountCents, { kind, purpose }).map(([key, effectCents]) => (
            <SummaryRow
              key={key}
              isStrong
              label={t(`refund.effects.${key}`, getWordingValues(booking))}
              value={formatMoney(effectCents, currency)}
            />
          ))}
        </Card>
      ) : null}
    </>
  );
}

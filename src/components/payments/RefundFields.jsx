import { useTranslation } from 'react-i18next';

import { getWordingValues } from '../../lib/bookings/bookingText';
import { formatMoney } from '../../lib/format/money';
import Card from '../ui/Card';
import SummaryRow from '../ui/SummaryRow';
import AmountField from './AmountField';

/** Returns the price of one seat, or null when a seat has no price of its own. */
export function getSeatCents(booking) {
  const isPerSeat = booking.pricing_unit === 'person' && booking.party_size > 1;
  return isPerSeat ? Math.round(booking.amount_cents / booking.party_size) : null;
}

/**
 * The amount to refund on `booking`, and its effect. `amountCents` is the entered amount, and
 * `purpose` is 'refund', 'correction' or 'cancellation'. A cancellation may refund nothing.
 */
export default function RefundFields({ form, booking, amountCents, purpose }) {
  const { t } = useTranslation('booking');
  const { currency, refundable_cents: refundableCents } = booking;
  const fullAmount = formatMoney(refundableCents, currency, { compact: true });
  const firstPreset =
    purpose === 'cancellation'
      ? { label: t('presets.none'), amountCents: 0 }
      : { label: t('presets.oneSeat'), amountCents: getSeatCents(booking) ?? 0 };
  const destination = purpose === 'correction' ? purpose : booking.source;

  return (
    <>
      <AmountField
        form={form}
        label={t('refund.amount')}
        currency={currency}
        minCents={purpose === 'cancellation' ? 0 : 1}
        maxCents={refundableCents}
        maxMessage={t('errors.refund_exceeds_balance', {
          refundable_cents: refundableCents,
          currency,
        })}
        presets={[
          firstPreset,
          { label: t('presets.half'), amountCents: Math.round(refundableCents / 2) },
          { label: t('presets.full', { amount: fullAmount }), amountCents: refundableCents },
        ]}
      />
      {amountCents <= refundableCents ? (
        <Card variant="inset">
          <SummaryRow
            isStrong
            label={t(`refund.destinations.${destination}`, getWordingValues(booking))}
            value={formatMoney(amountCents, currency)}
          />
          <SummaryRow
            isStrong
            label={t(purpose === 'cancellation' ? 'refund.kept' : 'refund.remaining')}
            value={formatMoney(refundableCents - amountCents, currency)}
          />
        </Card>
      ) : null}
    </>
  );
}

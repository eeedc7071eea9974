import { useTranslation } from 'react-i18next';

import { useRefundPreview } from '../../hooks/queries/payments/paymentPreviews';
import { getWordingValues } from '../../lib/bookings/bookingText';
import { formatMoney } from '../../lib/format/money';
import { getRefundBalance, getRefundMethod } from '../../lib/payments/bookingMoney';
import Card from '../ui/Card';
import SummaryRow from '../ui/SummaryRow';
import ErrorBanner from '../ui/states/ErrorBanner';

const PENDING_VALUE = '…';

/** Where a refund of `amountCents` goes, and what remains. It takes RefundFields' props. */
export default function RefundEffects({ booking, amountCents, kind, purpose }) {
  const { t } = useTranslation('payments');
  const balance = getRefundBalance(booking, purpose);
  const destination = kind === 'correction' ? `correction_${purpose}` : getRefundMethod(balance);
  const isMixed = destination === 'mixed';
  const params = { amount_cents: amountCents, purpose };
  const previewQuery = useRefundPreview(booking.id, params, { enabled: isMixed });
  const preview = previewQuery.data;
  const remainderKey = kind === 'refund' && purpose === 'trip' ? 'remaining' : 'kept';
  const centsByKey = {
    ...(isMixed
      ? { card: preview?.card_cents, cash: preview?.cash_cents }
      : { [destination]: amountCents }),
    [remainderKey]: balance.refundableCents - amountCents,
  };

  if (isMixed && previewQuery.isError) {
    return <ErrorBanner error={previewQuery.error} onRetry={previewQuery.refetch} />;
  }

  return (
    <Card variant="inset">
      {Object.entries(centsByKey).map(([key, cents]) => (
        <SummaryRow
          key={key}
          isStrong
          label={t(`refund.effects.${key}`, getWordingValues(booking))}
          value={cents === undefined ? PENDING_VALUE : formatMoney(cents, booking.currency)}
        />
      ))}
    </Card>
  );
}

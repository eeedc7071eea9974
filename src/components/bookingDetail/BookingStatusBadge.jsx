import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { getWordingValues } from '../../lib/bookings/bookingText';
import { formatMoney } from '../../lib/format/money';
import { joinDetails } from '../../lib/format/text';
import Badge from '../ui/Badge';

const APPEARANCES = {
  pending: { tone: 'warning', icon: Clock },
  confirmed: { tone: 'success', icon: Check },
  completed: { tone: 'neutral' },
  declined: { tone: 'danger' },
  cancelled: { tone: 'danger' },
  handed_over: { tone: 'neutral' },
};
const NAMED_END_REASONS = ['expired', 'withdrawn', 'payment_failed', 'handed_over'];

function getStatusKey(booking) {
  if (booking.is_capturing) return 'capturing';
  if (booking.lifecycle_status === 'pending') return `pending_${booking.role}`;
  if (NAMED_END_REASONS.includes(booking.end_reason)) return booking.end_reason;
  return booking.lifecycle_status;
}

function getMoneyNote(booking, t) {
  const formatNote = (key, amountCents) =>
    t(key, { amount: formatMoney(amountCents, booking.currency, { compact: true }) });

  if (booking.due_cents > 0) return formatNote('status.due', booking.due_cents);
  if (booking.refunded_cents > 0) return formatNote('status.refunded', booking.refunded_cents);
  return booking.refund_pending_cents > 0 ? t('status.refundPending') : null;
}

/** "Confirmed · $30 refunded", "Waiting for Ida", "Confirmed · $170 due". Props: `booking`. */
export default function BookingStatusBadge({ booking, style }) {
  const { t } = useTranslation('booking');
  const status = t(`status.${getStatusKey(booking)}`, getWordingValues(booking));
  const appearance =
    booking.due_cents > 0
      ? { tone: 'warning' }
      : (APPEARANCES[booking.end_reason] ?? APPEARANCES[booking.lifecycle_status]);

  return (
    <Badge label={joinDetails(status, getMoneyNote(booking, t))} style={style} {...appearance} />
  );
}

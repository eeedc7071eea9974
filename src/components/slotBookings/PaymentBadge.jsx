import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { formatMoney } from '../../lib/format/money';
import Badge from '../ui/Badge';

function getBadgeProps(booking, t) {
  const formatAmount = (amountCents) =>
    formatMoney(amountCents, booking.currency, { compact: true });

  if (booking.lifecycle_status === 'pending') {
    return { tone: 'warning', icon: Clock, label: t('payment.request') };
  }
  if (booking.payment_pending_cents > 0) {
    return { tone: 'warning', icon: Clock, label: t('payments:badges.paying') };
  }
  if (booking.due_cents > 0) {
    return {
      tone: 'warning',
      label: t('payment.due', { amount: formatAmount(booking.due_cents) }),
    };
  }
  if (booking.status === 'refunded') return { label: t('payment.refunded') };
  if (booking.status === 'partially_refunded') return { label: t('payment.partlyRefunded') };
  if (booking.amount_cents === 0) return { label: t('price.free') };
  if (booking.paid_cents === 0) return { label: t('payments:badges.waived') };
  return { tone: 'success', label: t('payment.paid') };
}

/** Says whether a current `booking` is paid, due, refunded or still a request. */
export default function PaymentBadge({ booking }) {
  const { t } = useTranslation('calendar');
  return <Badge {...getBadgeProps(booking, t)} />;
}

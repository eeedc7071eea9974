import ReceiptIcon from 'lucide-react-native/icons/receipt';
import { useTranslation } from 'react-i18next';

import { formatPriceBreakdown } from '../../lib/bookings/bookingText';
import { formatDate } from '../../lib/format/dates';
import { formatMoney } from '../../lib/format/money';
import { joinDetails } from '../../lib/format/text';
import { styles } from '../../styles/components/payments/Receipt.styles';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import ListRow from '../ui/lists/ListRow';
import SummaryRow from '../ui/SummaryRow';

function getHeadline(booking) {
  if (booking.due_cents > 0) return { key: 'due', amountCents: booking.due_cents, tone: 'warning' };
  if (booking.status === 'refunded') {
    return { key: 'refunded', amountCents: booking.refunded_cents, tone: 'neutral' };
  }
  if (booking.paid_cents > 0) return { key: 'paid', amountCents: booking.paid_cents };
  if (booking.amount_cents === 0) return { key: 'free' };
  return booking.lifecycle_status === 'pending'
    ? { key: 'held', amountCents: booking.amount_cents, tone: 'warning' }
    : { key: 'notCharged', tone: 'neutral' };
}

function PaymentRows({ booking }) {
  const { t } = useTranslation('booking');
  const formatAmount = (amountCents) => formatMoney(amountCents, booking.currency);
  const priceLabel =
    booking.source === 'app' ? formatPriceBreakdown(booking, booking.party_size) : t('total');

  return (
    <>
      <Divider />
      <SummaryRow label={priceLabel} value={formatAmount(booking.amount_cents)} />
      {booking.payments.map(({ id, kind, local_date: date, amount_cents: amountCents }) => (
        <SummaryRow
          key={id}
          label={joinDetails(t(`receipt.${kind}.${booking.source}`), formatDate(date, 'dayMonth'))}
          value={formatAmount(kind === 'refund' ? -amountCents : amountCents)}
          tone={kind === 'refund' && booking.role === 'guide' ? 'danger' : undefined}
        />
      ))}
      {booking.refund_pending_cents > 0 ? (
        <SummaryRow
          label={t('status.refundPending')}
          value={formatAmount(-booking.refund_pending_cents)}
          tone="warning"
        />
      ) : null}
      {booking.refunded_cents > 0 ? (
        <>
          <Divider />
          <SummaryRow
            isStrong
            label={t('receipt.afterRefunds')}
            value={formatAmount(booking.paid_cents - booking.refunded_cents)}
          />
        </>
      ) : null}
    </>
  );
}

/** What `booking` costs, and its payments and refunds in order. */
export default function Receipt({ booking }) {
  const { t } = useTranslation('booking');
  const { key, amountCents, tone } = getHeadline(booking);

  return (
    <Card>
      <ListRow
        icon={ReceiptIcon}
        tone={tone}
        title={t(`receipt.headlines.${key}`, { amountCents, currency: booking.currency })}
        subtitle={t(`receipt.reference.${booking.source}`, { reference: booking.reference })}
        style={styles.headline}
      />
      {key === 'free' || key === 'notCharged' ? null : <PaymentRows booking={booking} />}
    </Card>
  );
}

import ReceiptIcon from 'lucide-react-native/icons/receipt';
import { useTranslation } from 'react-i18next';

import { formatForeignTimeZone, formatShortDate } from '../../lib/format/dates';
import { formatMoney } from '../../lib/format/money';
import { joinDetails } from '../../lib/format/text';
import { styles } from '../../styles/components/payments/Receipt.styles';
import PriceItemRows from '../prices/PriceItemRows';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import ListRow from '../ui/lists/ListRow';
import SummaryRow from '../ui/SummaryRow';
import Text from '../ui/Text';

function getHeadline(booking) {
  if (booking.due_cents > 0) return { key: 'due', amountCents: booking.due_cents, tone: 'warning' };
  if (booking.status === 'refunded') {
    return { key: 'refunded', amountCents: booking.refunded_cents, tone: 'neutral' };
  }
  if (booking.paid_cents > 0) return { key: 'paid', amountCents: booking.paid_cents };
  if (booking.waived_cents > 0) {
    return { key: 'waived', amountCents: booking.waived_cents, tone: 'neutral' };
  }
  if (booking.amount_cents === 0) return { key: 'free' };
  return booking.lifecycle_status === 'pending'
    ? { key: 'held', amountCents: booking.deposit_cents, tone: 'warning' }
    : { key: 'notCharged', tone: 'neutral' };
}

function getPaymentKey({ kind, method, purpose, is_correction: isCorrection }) {
  if (isCorrection) return `correction.${kind}`;
  return purpose === 'tip' ? `tip.${kind}` : `${kind}.${method}`;
}

/** The lines below the payments, each with a `key` under `receipt`. Those of 0 are left out. */
function listBalances(booking) {
  const hasPayments = booking.paid_cents > 0;
  const hasRefunds = booking.refunded_cents > 0;
  const owedCents = booking.failed_refund_cents + booking.cash_owed_cents;
  const isWriteOffInHeadline = getHeadline(booking).key === 'waived';
  return [
    { key: 'refundPending', amountCents: booking.refund_pending_cents, tone: 'warning' },
    { key: 'refundOwed', amountCents: owedCents, tone: 'danger' },
    { key: 'waived', amountCents: isWriteOffInHeadline ? 0 : booking.written_off_cents },
    {
      key: 'afterRefunds',
      amountCents: hasRefunds ? booking.paid_cents - booking.refunded_cents : 0,
    },
    { key: 'due', amountCents: hasPayments ? booking.due_cents : 0 },
  ].filter(({ amountCents }) => amountCents > 0);
}

function PaymentRows({ booking }) {
  const { t } = useTranslation('payments');
  const formatAmount = (amountCents) => formatMoney(amountCents, booking.currency);
  const { items, currency } = booking;
  const balances = listBalances(booking);
  const timeZoneName = booking.payments.length > 0 && formatForeignTimeZone(booking.time_zone);
  // Tips are in none of the balances, and so come after them.
  const tips = booking.payments.filter(({ purpose }) => purpose === 'tip');
  const tripPayments = booking.payments.filter(({ purpose }) => purpose !== 'tip');

  function renderPayment(payment) {
    const isRefund = payment.kind === 'refund';
    return (
      <SummaryRow
        key={payment.id}
        label={joinDetails(
          t(`receipt.${getPaymentKey(payment)}`),
          formatShortDate(payment.local_date),
        )}
        value={formatAmount(isRefund ? -payment.amount_cents : payment.amount_cents)}
        tone={isRefund && booking.role === 'guide' ? 'danger' : undefined}
      />
    );
  }

  return (
    <>
      <Divider />
      <PriceItemRows items={items} currency={currency} partySize={booking.party_size} />
      {items.length > 1 ? (
        <SummaryRow
          isStrong
          label={t('booking:total')}
          value={formatAmount(booking.amount_cents)}
        />
      ) : null}
      {tripPayments.map(renderPayment)}
      {balances.length > 0 ? <Divider /> : null}
      {balances.map(({ key, amountCents, tone }) => (
        <SummaryRow
          key={key}
          isStrong
          label={t(`receipt.${key}`)}
          value={formatAmount(amountCents)}
          tone={tone}
        />
      ))}
      {tips.length > 0 ? <Divider /> : null}
      {tips.map(renderPayment)}
      {timeZoneName ? (
        <Text variant="secondary">{t('receipt.timeZone', { timeZoneName })}</Text>
      ) : null}
    </>
  );
}

/** What `booking` costs, and its payments and refunds in order, and its tips. */
export default function Receipt({ booking }) {
  const { t } = useTranslation('payments');
  const { key, amountCents, tone } = getHeadline(booking);
  const hasRows = booking.payments.length > 0 || !['free', 'notCharged'].includes(key);

  return (
    <Card>
      <ListRow
        icon={ReceiptIcon}
        tone={tone}
        title={t(`receipt.headlines.${key}`, { amountCents, currency: booking.currency })}
        subtitle={t(`receipt.reference.${booking.source}`, { reference: booking.reference })}
        style={styles.headline}
      />
      {hasRows ? <PaymentRows booking={booking} /> : null}
    </Card>
  );
}

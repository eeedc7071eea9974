import { useTranslation } from 'react-i18next';

import { getNoticeValues } from '../../lib/bookings/bookingNotices';
import { formatZonedTime } from '../../lib/bookings/bookingText';
import { formatMoney } from '../../lib/format/money';
import ConfirmSheet from '../sheets/ConfirmSheet';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import SummaryRow from '../ui/SummaryRow';

function getCancellationEffect(booking) {
  if (booking.is_declinable) return 'decline';
  if (booking.refundable_cents === 0) return 'unpaid';
  return booking.cancellation_refund_cents > 0 ? 'refund' : 'noRefund';
}

function getMessageKey(booking, effect) {
  if (effect !== 'refund') return `clientCancel.message.${effect}`;
  if (!booking.free_cancellation_until) return 'payments:lateCancellation.message';
  const hasCash = booking.cancellation_cash_cents > 0;
  return hasCash ? 'payments:cashRefund.message' : 'clientCancel.message.refund';
}

function getWording(booking, t) {
  const values = { ...getNoticeValues(booking), refundCents: booking.cancellation_refund_cents };
  const effect = getCancellationEffect(booking);
  return {
    title: t('clientCancel.title', { context: effect }),
    message: t(getMessageKey(booking, effect), values),
    confirmLabel: t(`clientCancel.confirm.${effect}`, values),
    cancelLabel: t('clientCancel.keep'),
  };
}

function RefundSummary({ booking }) {
  const { t } = useTranslation('booking');
  const formatAmount = (amountCents) => formatMoney(amountCents, booking.currency);
  const refundedCents = booking.refunded_cents + booking.refund_pending_cents;

  return (
    <Card variant="inset">
      <SummaryRow label={t('clientCancel.paid')} value={formatAmount(booking.paid_cents)} />
      {refundedCents > 0 ? (
        <SummaryRow label={t('clientCancel.refunded')} value={formatAmount(refundedCents)} />
      ) : null}
      <Divider />
      <SummaryRow
        isTotal
        label={t('clientCancel.refund')}
        value={formatAmount(booking.cancellation_refund_cents)}
        tone={booking.cancellation_refund_cents > 0 ? 'success' : 'danger'}
      />
      {booking.cancellation_cash_cents > 0 ? (
        <SummaryRow
          label={t('payments:cashRefund.row', getNoticeValues(booking))}
          value={formatAmount(booking.cancellation_cash_cents)}
        />
      ) : null}
    </Card>
  );
}

/** Confirms a cancellation with its refund. Other props go to ConfirmSheet. */
export default function ClientCancelSheet({ booking, ...sheetProps }) {
  const { t } = useTranslation('booking');

  return (
    <ConfirmSheet
      isDestructive
      subtitle={`${booking.package_title}\n${formatZonedTime(booking)}`}
      {...getWording(booking, t)}
      {...sheetProps}
    >
      {booking.refundable_cents > 0 ? <RefundSummary booking={booking} /> : null}
    </ConfirmSheet>
  );
}

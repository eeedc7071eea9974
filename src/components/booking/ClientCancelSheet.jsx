import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../lib/api/errors';
import { getNoticeValues } from '../../lib/bookingNotices';
import { formatZonedTime, joinDetails } from '../../lib/bookingText';
import { formatMoney } from '../../lib/money';
import Card from '../Card';
import ConfirmSheet from '../ConfirmSheet';
import Divider from '../Divider';
import SummaryRow from '../SummaryRow';

function getCancellationEffect(booking) {
  if (booking.refundable_cents === 0) return 'unpaid';
  return booking.cancellation_refund_cents > 0 ? 'refund' : 'noRefund';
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
    </Card>
  );
}

/** Confirms a withdrawal, or a cancellation with its refund. `error` is an ApiError or null. */
export default function ClientCancelSheet({ booking, error, ...sheetProps }) {
  const { t } = useTranslation('booking');
  const isRequest = ['pending', 'declined'].includes(booking.lifecycle_status);
  const values = { ...getNoticeValues(booking), refundCents: booking.cancellation_refund_cents };
  const effect = getCancellationEffect(booking);
  const section = isRequest ? 'withdraw' : 'clientCancel';
  const suffix = isRequest ? '' : `.${effect}`;

  return (
    <ConfirmSheet
      isDestructive
      requiresNetwork
      title={t(`${section}.title`)}
      subtitle={joinDetails(booking.package_title, formatZonedTime(booking))}
      message={t(`${section}.message${suffix}`, values)}
      confirmLabel={t(`${section}.confirm${suffix}`, values)}
      cancelLabel={t(`${section}.keep`)}
      error={error && getErrorMessage(error)}
      {...sheetProps}
    >
      {effect === 'unpaid' ? null : <RefundSummary booking={booking} />}
    </ConfirmSheet>
  );
}

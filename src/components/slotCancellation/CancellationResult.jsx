import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { formatMoney } from '../../lib/format/money';
import { isCancellationSettling } from '../../lib/schedule/calendar';
import UnreachableClients from '../slotBookings/UnreachableClients';
import Badge from '../ui/Badge';
import Banner from '../ui/Banner';
import Button from '../ui/controls/Button';
import ListSection from '../ui/lists/ListSection';
import CancellationSummary from './CancellationSummary';

function getOutcome(cancellation) {
  if (cancellation.people_count === 0) return { name: 'noGuests', tone: 'info' };
  if (cancellation.failed_refunds.length > 0) return { name: 'failed', tone: 'error' };
  if (isCancellationSettling(cancellation)) return { name: 'settling', tone: 'info' };
  if (cancellation.cash_refunds.length > 0) return { name: 'cashOwed', tone: 'warning' };
  return { name: 'settled', tone: 'success' };
}

function createRefundRows(refunds, renderTrailing) {
  return refunds.map((refund) => ({
    title: refund.client_name,
    subtitle: formatMoney(refund.amount_cents, refund.currency),
    trailing: renderTrailing(refund),
  }));
}

/**
 * What a cancellation did, and what the guide has left to do.
 * Props: `cancellation`, `onRetry`, `isRetrying`, `onRecordCashRefund(refund)`, and
 * `recordingBookingId` (the booking whose cash refund is being saved).
 */
export default function CancellationResult({
  cancellation,
  onRetry,
  isRetrying,
  onRecordCashRefund,
  recordingBookingId,
}) {
  const { t } = useTranslation('calendar');
  const outcome = getOutcome(cancellation);
  const notifiedCount = cancellation.recipients.reachable_count;
  const message = [
    t(`result.${outcome.name}.message`),
    notifiedCount > 0 && t('result.told', { count: notifiedCount }),
  ];

  return (
    <>
      <Banner
        tone={outcome.tone}
        title={t(`result.${outcome.name}.title`)}
        message={message.filter(Boolean).join(' ')}
      />
      {cancellation.people_count > 0 ? <CancellationSummary cancellation={cancellation} /> : null}
      <ListSection
        title={t('result.unfinishedRefunds')}
        rows={[
          ...createRefundRows(cancellation.failed_refunds, () => (
            <Badge tone="danger" label={t('result.failedBadge')} />
          )),
          ...createRefundRows(cancellation.pending_refunds, () => (
            <Badge tone="warning" label={t('result.pendingBadge')} />
          )),
        ]}
      />
      {cancellation.failed_refunds.length > 0 ? (
        <Button
          requiresNetwork
          icon={RefreshCw}
          label={t('result.retry', { count: cancellation.failed_refunds.length })}
          isLoading={isRetrying}
          onPress={() => onRetry()}
        />
      ) : null}
      <ListSection
        title={t('cancellation.rows.cash')}
        hint={t('result.cashHint')}
        rows={createRefundRows(cancellation.cash_refunds, (refund) => (
          <Button
            isSmall
            requiresNetwork
            variant="outline"
            label={t('result.recordCash')}
            aria-label={t('result.recordCashFor', { name: refund.client_name })}
            isLoading={recordingBookingId === refund.booking_id}
            onPress={() => onRecordCashRefund(refund)}
          />
        ))}
      />
      <UnreachableClients clients={cancellation.recipients.unreachable} />
    </>
  );
}

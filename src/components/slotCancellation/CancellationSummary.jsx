import { useTranslation } from 'react-i18next';

import { formatTotals } from '../../lib/schedule/calendar';
import Card from '../ui/Card';
import SummaryRow from '../ui/SummaryRow';

/** The figures of a `cancellation`, before or after it. Other props go to Card. */
export default function CancellationSummary({ cancellation, ...cardProps }) {
  const { t } = useTranslation('calendar');
  const isPreview = !cancellation.is_cancelled;
  const rows = [
    ['slots', cancellation.slot_count > 1 && cancellation.slot_count],
    ['guests', t('people', { count: cancellation.people_count })],
    [isPreview ? 'requestsToDecline' : 'requestsDeclined', cancellation.request_count],
    ['paymentsInProgress', cancellation.payment_in_progress_count],
    ['unreachable', isPreview && cancellation.recipients.unreachable.length],
    ['cash', isPreview && formatTotals(cancellation.cash_totals)],
  ].filter(([, value]) => value);

  return (
    <Card {...cardProps}>
      {rows.map(([name, value]) => (
        <SummaryRow key={name} isStrong label={t(`cancellation.rows.${name}`)} value={value} />
      ))}
      {cancellation.refund_totals.length > 0 ? (
        <SummaryRow
          isTotal
          label={t(isPreview ? 'cancellation.rows.refund' : 'cancellation.rows.refunded')}
          value={formatTotals(cancellation.refund_totals)}
        />
      ) : null}
    </Card>
  );
}

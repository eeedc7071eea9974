import { useTranslation } from 'react-i18next';

import { getWordingValues } from '../../lib/bookings/bookingText';
import { formatMoney } from '../../lib/format/money';
import PriceItemRows from '../prices/PriceItemRows';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import SummaryRow from '../ui/SummaryRow';

/** The lines and the total of a change's `preview`, with what it refunds or leaves due. */
export default function ChangeTotals({ booking, preview }) {
  const { t } = useTranslation('booking');
  const { currency, refund_cash_cents: cashCents } = preview;
  const outcomes = [
    { key: `card.${booking.role}`, cents: preview.refund_cents - cashCents, tone: 'success' },
    { key: `cash.${booking.role}`, cents: cashCents, tone: 'success' },
    { key: 'due', cents: preview.due_cents, tone: 'warning' },
  ];

  return (
    <Card>
      <PriceItemRows items={preview.items} currency={currency} partySize={preview.party_size} />
      <Divider />
      <SummaryRow
        isTotal
        label={t(preview.amount_cents === booking.amount_cents ? 'total' : 'change.newTotal')}
        value={formatMoney(preview.amount_cents, currency)}
      />
      {outcomes
        .filter(({ cents }) => cents > 0)
        .map(({ key, cents, tone }) => (
          <SummaryRow
            key={key}
            label={t(`change.outcomes.${key}`, getWordingValues(booking))}
            value={formatMoney(cents, currency)}
            tone={tone}
          />
        ))}
    </Card>
  );
}

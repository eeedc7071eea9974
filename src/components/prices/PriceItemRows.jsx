import { formatItemLabel } from '../../lib/bookings/priceText';
import { formatMoney } from '../../lib/format/money';
import SummaryRow from '../ui/SummaryRow';

/** A SummaryRow for each of the `items` of a total. */
export default function PriceItemRows({ items, currency, partySize }) {
  return items.map((item) => (
    <SummaryRow
      key={item.option_id ?? item.kind}
      label={formatItemLabel(item, { items, currency, partySize })}
      value={formatMoney(item.amount_cents, currency)}
    />
  ));
}

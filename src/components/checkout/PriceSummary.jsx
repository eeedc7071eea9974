import { useTranslation } from 'react-i18next';

import { formatShortDate } from '../../lib/format/dates';
import { formatMoney } from '../../lib/format/money';
import PriceItemRows from '../prices/PriceItemRows';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import SummaryRow from '../ui/SummaryRow';

/** The lines of the quote's `selection`, its total, and its deposit if that is less. */
export default function PriceSummary({ quote }) {
  const { t } = useTranslation('booking');
  const { selection, currency } = quote;
  const { amount_cents: amountCents, deposit_cents: depositCents } = selection;

  if (amountCents === 0) {
    return (
      <Card>
        <SummaryRow isTotal label={t('total')} value={t('price.free')} />
      </Card>
    );
  }
  return (
    <Card>
      <PriceItemRows items={selection.items} currency={currency} partySize={selection.party_size} />
      <SummaryRow label={t('checkout.fee')} value={t('checkout.noFee')} tone="success" />
      <Divider />
      <SummaryRow isTotal label={t('total')} value={formatMoney(amountCents, currency)} />
      {depositCents < amountCents ? (
        <>
          <SummaryRow
            isStrong
            label={t(`checkout.deposit.${quote.booking_mode}`)}
            value={formatMoney(depositCents, currency)}
          />
          <SummaryRow
            label={t('checkout.balance', { date: formatShortDate(quote.slot.local_date) })}
            value={formatMoney(amountCents - depositCents, currency)}
          />
        </>
      ) : null}
    </Card>
  );
}

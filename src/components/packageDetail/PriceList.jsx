import { useTranslation } from 'react-i18next';

import { formatPrice } from '../../lib/format/prices';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import SummaryRow from '../ui/SummaryRow';
import Text from '../ui/Text';

const hasExtraGuests = (detail) =>
  detail.included_guest_count !== null && detail.included_guest_count < detail.capacity;

/** False for a package with one price, which the booking bar shows. */
export function hasPriceList(detail) {
  return detail.price_options.length > 0 || hasExtraGuests(detail);
}

function listGuestPrices(detail, t) {
  const { price_cents, capacity, included_guest_count: includedCount } = detail;
  if (detail.pricing_unit === 'person') {
    const options = detail.price_options.filter((option) => option.kind === 'guest');
    return [{ name: detail.price_name || t('priceList.guest'), price_cents }, ...options];
  }
  if (!hasExtraGuests(detail)) {
    return [{ name: t('priceList.group', { count: capacity }), price_cents }];
  }
  return [
    { name: t('priceList.group', { count: includedCount }), price_cents },
    { name: t('priceList.extraGuest'), price_cents: detail.extra_guest_cents },
  ];
}

export default function PriceList({ detail }) {
  const { t } = useTranslation('catalog');
  const extras = detail.price_options.filter((option) => option.kind === 'extra');

  function renderPrice({ name, price_cents: priceCents }, index) {
    const value = formatPrice(priceCents, detail.currency);
    return <SummaryRow key={index} isStrong label={name} value={value} />;
  }

  return (
    <Card>
      {listGuestPrices(detail, t).map(renderPrice)}
      {extras.length > 0 ? (
        <>
          <Divider />
          <Text variant="label">{t('priceList.extras')}</Text>
          {extras.map(renderPrice)}
        </>
      ) : null}
    </Card>
  );
}

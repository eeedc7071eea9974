import { i18n } from '../../locales/i18n';
import { formatMoney } from '../format/money';
import { formatPartySize } from './bookingText';

const translate = (key, values) => i18n.t(`booking:prices.${key}`, values);

/** The name of the base price beside other prices. */
export function getBaseName(name) {
  return name || translate('standard');
}

const hasGuestOption = (items) => items.some((item) => item.kind === 'guest');

/** "Adult ×2, Child ×2, Lunch ×1". It is empty for a party without options. */
export function formatOptions(items) {
  const kinds = hasGuestOption(items) ? ['base', 'guest', 'extra'] : ['extra'];
  return items
    .filter((item) => kinds.includes(item.kind))
    .map((item) => translate('quantity', { name: getBaseName(item.name), count: item.quantity }))
    .join(', ');
}

/** The label of a total's line, such as "$85 × 3 people" or "Child · $45 × 2". */
export function formatItemLabel(item, { items, currency, partySize }) {
  const price = formatMoney(item.unit_price_cents, currency, { compact: true });
  const count = item.quantity;
  switch (item.kind) {
    case 'adjustment':
      return translate(item.unit_price_cents < 0 ? 'discount' : 'adjustment');
    case 'group': {
      const extraCount = items.find(({ kind }) => kind === 'extra_guest')?.quantity ?? 0;
      return i18n.t('booking:breakdown.group', { people: formatPartySize(partySize - extraCount) });
    }
    case 'extra_guest':
      return translate('line', { name: translate('extraGuest'), price, count });
    default:
      return item.name || hasGuestOption(items)
        ? translate('line', { name: getBaseName(item.name), price, count })
        : i18n.t('booking:breakdown.person', { price, people: formatPartySize(count) });
  }
}

import { i18n } from '../../locales/i18n';
import { formatMoney } from './money';

/** "$85", or "Free". */
export function formatPrice(priceCents, currency) {
  return priceCents > 0
    ? formatMoney(priceCents, currency, { compact: true })
    : i18n.t('price.free');
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatMoney } from '../../lib/format/money';
import { styles } from '../../styles/components/sales/SalesTotals.styles';
import Chip from '../ui/Chip';
import StatTile from '../ui/StatTile';

function formatAmount(amountCents, { currency }) {
  return formatMoney(amountCents, currency, { compact: true });
}

/**
 * The three figures that add up to the net of `total`, below a choice of currency when `totals`
 * has several. `onSelectCurrency` receives the currency's code.
 */
export default function SalesTotals({ totals, total, onSelectCurrency }) {
  const { t } = useTranslation('sales');

  return (
    <>
      {totals.length > 1 ? (
        <View role="radiogroup" aria-label={t('totals.currency')} style={styles.currencies}>
          {totals.map((option) => (
            <Chip
              key={option.currency}
              label={`${option.currency} · ${formatAmount(option.net_cents, option)}`}
              isSelected={option === total}
              onPress={() => onSelectCurrency(option.currency)}
            />
          ))}
        </View>
      ) : null}
      <View style={styles.tiles}>
        <StatTile label={t('totals.app')} value={formatAmount(total.app_cents, total)} />
        <StatTile label={t('totals.outside')} value={formatAmount(total.outside_cents, total)} />
        <StatTile label={t('totals.refunds')} value={formatAmount(-total.refunded_cents, total)} />
      </View>
    </>
  );
}

import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatMoney } from '../../lib/format/money';
import { styles } from '../../styles/components/sales/SalesTotals.styles';
import StatTileRow from '../ui/StatTileRow';
import Text from '../ui/Text';
import Chip from '../ui/controls/Chip';
import ListCard from '../ui/lists/ListCard';

function formatAmount(amountCents, { currency }) {
  return formatMoney(amountCents, currency, { compact: true });
}

/**
 * The three figures that add up to the net of `total`, and its tips, below a choice of currency when `totals`
 * has several. `onSelectCurrency` receives the currency's code.
 */
export default function SalesTotals({ totals, total, onSelectCurrency }) {
  const { t } = useTranslation('sales');
  const tipRow = {
    icon: HandCoins,
    title: t('totals.tips'),
    subtitle: t('totals.tipsHint'),
    trailing: <Text variant="heading">{formatAmount(total.tip_cents, total)}</Text>,
  };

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
      <StatTileRow
        tiles={[
          { label: t('totals.app'), value: formatAmount(total.app_cents, total) },
          { label: t('totals.outside'), value: formatAmount(total.outside_cents, total) },
          { label: t('totals.refunds'), value: formatAmount(-total.refunded_cents, total) },
        ]}
      />
      {total.tip_cents === 0 ? null : <ListCard rows={[tipRow]} />}
    </>
  );
}

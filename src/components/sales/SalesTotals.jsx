import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatMoney } from '../../lib/money';
import { styles } from '../../styles/components/sales/SalesTotals.styles';
import StatTile from '../StatTile';

/** The three figures that add up to the net of one currency's `total`. */
export default function SalesTotals({ total }) {
  const { t } = useTranslation('sales');
  const formatAmount = (amountCents) => formatMoney(amountCents, total.currency, { compact: true });

  return (
    <View style={styles.tiles}>
      <StatTile label={t('totals.app')} value={formatAmount(total.app_cents)} />
      <StatTile label={t('totals.outside')} value={formatAmount(total.outside_cents)} />
      <StatTile label={t('totals.refunds')} value={formatAmount(-total.refunded_cents)} />
    </View>
  );
}

import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate, formatDateRange } from '../../lib/format/dates';
import { formatMoney } from '../../lib/format/money';
import { groupSalesDays } from '../../lib/payments/salesRanges';
import { CHART_HEIGHT, styles } from '../../styles/components/sales/SalesChart.styles';
import { fontScaleLimits } from '../../styles/theme';
import Card from '../ui/Card';
import Text from '../ui/Text';
import SalesBars from './SalesBars';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function formatPeriod({ from, to }, unit) {
  if (unit === 'day') return formatDate(from);
  return unit === 'week' ? formatDateRange(from, to, from) : formatDate(from, 'monthYear');
}

function listAxisLabels(periods, unit) {
  const lastPeriod = periods[periods.length - 1];
  const middleDates = periods.length > 2 ? [periods[Math.floor(periods.length / 2)].from] : [];
  return [periods[0].from, ...middleDates, lastPeriod.to].map((localDate) =>
    formatDate(localDate, unit === 'month' ? 'monthShort' : 'dayMonth'),
  );
}

/**
 * Net sales in `currency` over the range of `sales`. The bars are narrower than a finger, so the
 * whole plot is one control: a touch selects the nearest bar, and a screen reader steps through them.
 */
export default function SalesChart({ sales, currency }) {
  const { t } = useTranslation('sales');
  const [width, setWidth] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState(null);
  const { unit, periods } = useMemo(() => groupSalesDays(sales, currency), [sales, currency]);
  if (periods.length === 1) return null;

  const amounts = periods.map((period) => period.netCents);
  const bestIndex = amounts.indexOf(Math.max(...amounts));
  const selectedIndex = touchedIndex ?? bestIndex;
  const isBest = selectedIndex === bestIndex && amounts[bestIndex] > 0;
  const caption = t(isBest ? 'chart.best' : 'chart.selected', {
    period: formatPeriod(periods[selectedIndex], unit),
    amount: formatMoney(amounts[selectedIndex], currency, { compact: true }),
  });

  function selectIndex(index) {
    setTouchedIndex(Math.max(0, Math.min(periods.length - 1, index)));
  }

  function selectTouchedBar({ nativeEvent }) {
    selectIndex(Math.floor((nativeEvent.locationX / width) * periods.length));
  }

  function selectAdjacentBar({ nativeEvent }) {
    selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  return (
    <Card>
      <View style={styles.titleRow}>
        <Text role="heading" aria-level={2} variant="subheading">
          {t(`chart.title.${unit}`)}
        </Text>
        <Text variant="secondary">{caption}</Text>
      </View>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('chart.label')}
        aria-valuemin={0}
        aria-valuemax={periods.length - 1}
        aria-valuenow={selectedIndex}
        aria-valuetext={caption}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={selectAdjacentBar}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectTouchedBar}
        onResponderMove={selectTouchedBar}
        style={styles.plot}
      >
        <SalesBars
          amounts={amounts}
          selectedIndex={selectedIndex}
          width={width}
          height={CHART_HEIGHT}
        />
      </View>
      <View aria-hidden style={styles.axis}>
        {listAxisLabels(periods, unit).map((label, index) => (
          <Text key={index} variant="caption" maxFontSizeMultiplier={fontScaleLimits.compact}>
            {label}
          </Text>
        ))}
      </View>
    </Card>
  );
}

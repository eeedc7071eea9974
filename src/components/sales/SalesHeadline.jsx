import Calendar from 'lucide-react-native/icons/calendar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDateRange } from '../../lib/dates';
import { formatMoney } from '../../lib/money';
import { styles } from '../../styles/components/sales/SalesHeadline.styles';
import Chip from '../Chip';
import Text from '../Text';

// The longest amount that fits a 320-point screen at the display size.
const MAX_DISPLAY_LENGTH = 11;

function NetAmount({ total }) {
  const { t } = useTranslation('sales');
  const amount = formatMoney(total.net_cents, total.currency);

  return (
    <View accessible>
      <Text variant="label" tone="onHeaderSecondary">
        {t('totals.net')}
      </Text>
      <Text
        variant={amount.length > MAX_DISPLAY_LENGTH ? 'hero' : 'display'}
        tone="onHeader"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {amount}
      </Text>
    </View>
  );
}

/**
 * The rows of the Sales header: the range, the currencies when there are several, and the net.
 * Props: `range`, `totals`, `total` (the selected one), `isLoading`, `onOpenRange`, `onSelectCurrency`.
 */
export default function SalesHeadline({
  range,
  totals,
  total,
  isLoading,
  onOpenRange,
  onSelectCurrency,
}) {
  const { t } = useTranslation('sales');
  const rangeText = range ? formatDateRange(range.from, range.to) : t('range.last30Days');
  const selectableTotals = totals.length > 1 ? totals : [];

  return (
    <>
      <View style={styles.chips}>
        <Chip
          isOnHeader
          icon={Calendar}
          label={rangeText}
          aria-label={t('range.label', { range: rangeText })}
          onPress={onOpenRange}
        />
        {selectableTotals.map(({ currency }) => (
          <Chip
            key={currency}
            isOnHeader
            label={currency}
            isSelected={currency === total.currency}
            onPress={() => onSelectCurrency(currency)}
          />
        ))}
      </View>
      {total ? <NetAmount total={total} /> : null}
      {isLoading ? <View style={styles.amountSkeleton} /> : null}
    </>
  );
}

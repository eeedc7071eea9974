import Calendar from 'lucide-react-native/icons/calendar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDateRange } from '../../lib/format/dates';
import { formatMoney } from '../../lib/format/money';
import { styles } from '../../styles/components/sales/SalesHeadline.styles';
import Text from '../ui/Text';
import Chip from '../ui/controls/Chip';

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

/** The rows of the Sales header. Props: `range`, `total` (of one currency), `isLoading`, `onOpenRange`. */
export default function SalesHeadline({ range, total, isLoading, onOpenRange }) {
  const { t } = useTranslation('sales');
  const rangeText = range ? formatDateRange(range.from, range.to) : t('range.last30Days');

  return (
    <>
      <Chip
        isOnHeader
        icon={Calendar}
        label={rangeText}
        aria-label={t('range.label', { range: rangeText })}
        onPress={onOpenRange}
        style={styles.range}
      />
      {total ? <NetAmount total={total} /> : null}
      {isLoading ? <View style={styles.amountSkeleton} /> : null}
    </>
  );
}

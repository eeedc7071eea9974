import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinDetails } from '../../lib/format/text';
import { formatTotals } from '../../lib/schedule/calendar';
import { styles } from '../../styles/components/calendarMonth/MonthView.styles';
import Text from '../ui/Text';
import IconButton from '../ui/controls/IconButton';

function Figures({ month }) {
  const { t } = useTranslation('calendar');
  if (month.trip_count === 0) return <Text variant="bodyStrong">{t('month.nothingBooked')}</Text>;

  const formatAmount = (key, totals) =>
    totals.length > 0 && t(key, { amount: formatTotals(totals, { compact: true }) });
  const amounts = joinDetails(
    formatAmount('month.booked', month.booked_totals),
    formatAmount('payment.due', month.due_totals),
  );
  return (
    <>
      <Text variant="bodyStrong" align="center">
        {joinDetails(
          t('month.trips', { count: month.trip_count }),
          t('agenda.guests', { count: month.guest_count }),
        )}
      </Text>
      {amounts ? (
        <Text variant="secondary" align="center">
          {amounts}
        </Text>
      ) : null}
    </>
  );
}

/** A month's figures between the month buttons. Props: `month` (once loaded), `onShift(count)`. */
export default function MonthSummary({ month, onShift }) {
  const { t } = useTranslation();

  return (
    <View style={styles.summary}>
      <IconButton
        variant="plain"
        icon={ChevronLeft}
        label={t('datePicker.previousMonth')}
        onPress={() => onShift(-1)}
      />
      <View style={styles.figures}>{month ? <Figures month={month} /> : null}</View>
      <IconButton
        variant="plain"
        icon={ChevronRight}
        label={t('datePicker.nextMonth')}
        onPress={() => onShift(1)}
      />
    </View>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate } from '../../lib/format/dates';
import { styles } from '../../styles/components/calendar/WeekStripDay.styles';
import { fontScaleLimits } from '../../styles/theme';
import Text from '../ui/Text';
import Touchable from '../ui/controls/Touchable';

const MAX_DOT_COUNT = 3;

/** A day of WeekStrip. react-native-calendars supplies `date`, `marking` and `onPress`. */
export default function WeekStripDay({ date, marking = {}, onPress }) {
  const { t } = useTranslation('calendar');
  const { isSelected = false, isToday, bookedSlotCount = 0 } = marking;
  const dateText = formatDate(date.dateString, 'long');

  return (
    <Touchable
      role="radio"
      aria-label={
        bookedSlotCount > 0 ? t('week.bookedDay', { dateText, count: bookedSlotCount }) : dateText
      }
      aria-checked={isSelected}
      onPress={() => onPress(date)}
      style={styles.day}
    >
      <Text
        variant="caption"
        tone="onHeaderSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={fontScaleLimits.compact}
      >
        {formatDate(date.dateString, 'weekday')}
      </Text>
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          variant="subheading"
          tone={isSelected ? 'default' : 'onHeader'}
          maxFontSizeMultiplier={fontScaleLimits.compact}
        >
          {date.day}
        </Text>
      </View>
      <View style={styles.dots}>
        {Array.from({ length: Math.min(bookedSlotCount, MAX_DOT_COUNT) }, (_, index) => (
          <View key={index} style={styles.dot} />
        ))}
      </View>
    </Touchable>
  );
}

import { View } from 'react-native';

import { formatDate } from '../../../lib/format/dates';
import { styles } from '../../../styles/components/forms/dates/CalendarDay.styles';
import { fontScaleLimits } from '../../../styles/theme';
import Text from '../../ui/Text';
import Touchable from '../../ui/controls/Touchable';

/** A day cell of MonthCalendar. react-native-calendars supplies `date`, `marking` and `onPress`. */
export default function CalendarDay({ date, marking = {}, onPress }) {
  const { isSelected, isInRange, isMarked, isToday, isDisabled } = marking;

  return (
    <Touchable
      role="radio"
      aria-label={formatDate(date.dateString, 'long')}
      aria-checked={Boolean(isSelected)}
      disabled={isDisabled}
      onPress={() => onPress(date)}
      style={styles.cell}
    >
      {isInRange ? (
        <View
          style={[
            styles.range,
            marking.isRangeStart && styles.rangeStart,
            marking.isRangeEnd && styles.rangeEnd,
          ]}
        />
      ) : null}
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          variant="bodyStrong"
          tone={isSelected ? 'onHeader' : 'default'}
          maxFontSizeMultiplier={fontScaleLimits.compact}
          style={isDisabled && styles.disabledText}
        >
          {date.day}
        </Text>
        {isMarked ? <View style={styles.dot} /> : null}
      </View>
    </Touchable>
  );
}

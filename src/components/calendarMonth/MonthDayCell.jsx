import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useIsShortScreen } from '../../hooks/ui/useIsShortScreen';
import { DAYS_PER_WEEK, formatDate } from '../../lib/format/dates';
import { estimateTextWidth } from '../../lib/format/text';
import { describeMonthDay, listDayChips } from '../../lib/schedule/calendarMonth';
import { styles } from '../../styles/components/calendarMonth/MonthDayCell.styles';
import { badgeColors, fontScaleLimits, typography } from '../../styles/theme';
import Text from '../ui/Text';
import Touchable from '../ui/controls/Touchable';

// What the grid's margin and a cell's padding and border take from a seventh of the screen.
const CHIP_INSET = 9;

/** Props: `day` (a CalendarMonthDay), `today`, `isSelected`, `onPress(date)`. */
function MonthDayCell({ day, today, isSelected, onPress }) {
  const isShortScreen = useIsShortScreen();
  const isPast = day.date < today;
  const chipWidth = useWindowDimensions().width / DAYS_PER_WEEK - CHIP_INSET;
  const fitsChip = (label) =>
    estimateTextWidth(label, typography.captionStrong.fontSize) <= chipWidth;

  return (
    <Touchable
      role="radio"
      aria-label={`${formatDate(day.date, 'long')}: ${describeMonthDay(day, today)}`}
      aria-checked={isSelected}
      onPress={() => onPress(day.date)}
      style={styles.target}
    >
      <View
        style={[
          styles.cell,
          isShortScreen && styles.short,
          isPast && styles.past,
          isSelected && styles.selected,
        ]}
      >
        <View style={[styles.number, day.date === today && styles.today]}>
          <Text
            variant="label"
            tone={isPast ? 'secondary' : 'default'}
            maxFontSizeMultiplier={fontScaleLimits.compact}
          >
            {Number(day.date.slice(8))}
          </Text>
        </View>
        {listDayChips(day, fitsChip).map(({ label, tone }, index) => (
          <View
            key={index}
            style={[styles.chip, { backgroundColor: badgeColors[tone].background }]}
          >
            <Text
              variant="captionStrong"
              align="center"
              numberOfLines={1}
              allowFontScaling={false}
              style={[styles.chipText, { color: badgeColors[tone].text }]}
            >
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Touchable>
  );
}

export default memo(MonthDayCell);

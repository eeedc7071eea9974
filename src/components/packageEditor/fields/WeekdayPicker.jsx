import { View } from 'react-native';

import { useIsNarrowScreen } from '../../../hooks/ui/useIsNarrowScreen';
import { DAYS_PER_WEEK, formatWeekday, getFirstWeekday } from '../../../lib/format/dates';
import { styles } from '../../../styles/components/packageEditor/fields/WeekdayPicker.styles';
import { fontScaleLimits } from '../../../styles/theme';
import Text from '../../ui/Text';
import Touchable from '../../ui/controls/Touchable';

/**
 * Seven toggles in the device's week order, in two rows where one would be too narrow for a thumb.
 * `value` lists weekday indexes; 0 is Sunday.
 */
export default function WeekdayPicker({ value, onChange }) {
  const isNarrowScreen = useIsNarrowScreen();
  const weekdays = Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => (getFirstWeekday() + index) % DAYS_PER_WEEK,
  );

  function toggleWeekday(weekday) {
    const otherWeekdays = value.filter((selectedWeekday) => selectedWeekday !== weekday);
    onChange(value.includes(weekday) ? otherWeekdays : [...otherWeekdays, weekday].sort());
  }

  return (
    <View style={[styles.week, isNarrowScreen && styles.twoRows]}>
      {weekdays.map((weekday) => {
        const isSelected = value.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={formatWeekday(weekday, 'weekdayLong')}
            aria-checked={isSelected}
            onPress={() => toggleWeekday(weekday)}
            style={[styles.target, isNarrowScreen ? styles.quarterWidth : styles.equalWidth]}
          >
            <View
              style={[
                styles.toggle,
                isNarrowScreen ? styles.pill : styles.circle,
                isSelected && styles.selected,
              ]}
            >
              <Text
                variant="bodyStrong"
                tone={isSelected ? 'onHeader' : 'default'}
                maxFontSizeMultiplier={fontScaleLimits.compact}
              >
                {formatWeekday(weekday, isNarrowScreen ? 'weekday' : 'weekdayNarrow')}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

import { View } from 'react-native';

import { formatWeekday, getFirstWeekday } from '../../../lib/format/dates';
import { styles } from '../../../styles/components/forms/dates/MonthCalendar.styles';
import { fontScaleLimits } from '../../../styles/theme';
import Text from '../../ui/Text';

const WEEKDAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];

/** The weekday names above a month grid. */
export default function WeekdayHeader() {
  return (
    <View aria-hidden style={styles.weekdays}>
      {WEEKDAY_OFFSETS.map((offset) => (
        <Text
          key={offset}
          variant="caption"
          align="center"
          maxFontSizeMultiplier={fontScaleLimits.compact}
          style={styles.weekday}
        >
          {formatWeekday(getFirstWeekday() + offset)}
        </Text>
      ))}
    </View>
  );
}

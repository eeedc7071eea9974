import Calendar from 'lucide-react-native/icons/calendar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsNarrowScreen } from '../../../hooks/ui/useIsNarrowScreen';
import { addDaysToDate, countDaysBetween, formatDate } from '../../../lib/format/dates';
import { styles } from '../../../styles/components/forms/dates/DayStrip.styles';
import { colors, feedback, fontScaleLimits } from '../../../styles/theme';
import Text from '../../ui/Text';
import Touchable from '../../ui/controls/Touchable';

const MAX_TILE_COUNT = 5;

/**
 * Returns the page of dates that contains `selectedDate`. A sparse schedule lists only its own
 * dates, so that a weekly trip does not show a row of disabled days.
 */
function listVisibleDates(dates, selectedDate, tileCount) {
  const dayCount = countDaysBetween(dates[0], dates[dates.length - 1]) + 1;
  const isSparse = dates.length < dayCount / 2;
  const allDates = isSparse
    ? dates
    : Array.from({ length: Math.max(dayCount, tileCount) }, (_, index) =>
        addDaysToDate(dates[0], index),
      );
  const pageStart = Math.floor(allDates.indexOf(selectedDate) / tileCount) * tileCount;
  const startIndex = Math.max(0, Math.min(pageStart, allDates.length - tileCount));
  return allDates.slice(startIndex, startIndex + tileCount);
}

/**
 * The day tiles and the calendar button of SlotPicker.
 * Props: `dates` (sorted, not empty), `selectedDate`, `onSelect`, `onOpenCalendar`.
 */
export default function DayStrip({ dates, selectedDate, onSelect, onOpenCalendar }) {
  const { t } = useTranslation();
  const tileCount = useIsNarrowScreen() ? MAX_TILE_COUNT - 1 : MAX_TILE_COUNT;

  return (
    <View style={styles.strip}>
      {listVisibleDates(dates, selectedDate, tileCount).map((date) => {
        const isSelected = date === selectedDate;
        const isDisabled = !dates.includes(date);
        const captionProps = {
          variant: 'caption',
          tone: isSelected ? 'onHeader' : 'secondary',
          numberOfLines: 1,
          maxFontSizeMultiplier: fontScaleLimits.compact,
        };
        return (
          <Touchable
            key={date}
            role="radio"
            aria-label={formatDate(date, 'long')}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(date)}
            style={[styles.tile, isSelected && styles.selected, isDisabled && feedback.disabled]}
          >
            <Text {...captionProps}>{formatDate(date, 'weekday')}</Text>
            <Text
              variant="heading"
              tone={isSelected ? 'onHeader' : 'default'}
              maxFontSizeMultiplier={fontScaleLimits.compact}
              style={styles.dayNumber}
            >
              {Number(date.slice(8))}
            </Text>
            <Text {...captionProps}>{formatDate(date, 'monthShort')}</Text>
          </Touchable>
        );
      })}
      <Touchable
        aria-label={t('slotPicker.openCalendar')}
        onPress={onOpenCalendar}
        style={styles.tile}
      >
        <Calendar size={20} color={colors.text} />
      </Touchable>
    </View>
  );
}

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '../../hooks/device/useIsOnline';
import { formatDayTitle } from '../../lib/schedule/calendar';
import { describeMonthDay } from '../../lib/schedule/calendarMonth';
import { styles } from '../../styles/components/calendarMonth/MonthView.styles';
import { colors, fontScaleLimits } from '../../styles/theme';
import Card from '../ui/Card';
import Text from '../ui/Text';
import IconButton from '../ui/controls/IconButton';

/** The selected day, below the grid. Props: `day`, `today`, `onOpen`, `onAddBooking` (optional). */
export default function MonthDayBar({ day, today, onOpen, onAddBooking }) {
  const { t } = useTranslation('calendar');
  const isOnline = useIsOnline();

  return (
    <View style={styles.dayBar}>
      <Card onPress={onOpen} style={styles.dayCard}>
        <View style={styles.dayText}>
          <Text variant="bodyStrong" maxFontSizeMultiplier={fontScaleLimits.compact}>
            {formatDayTitle(day.date)}
          </Text>
          <Text
            variant="secondary"
            numberOfLines={2}
            maxFontSizeMultiplier={fontScaleLimits.compact}
          >
            {describeMonthDay(day, today)}
          </Text>
        </View>
        <ChevronRight size={20} color={colors.placeholder} />
      </Card>
      {onAddBooking ? (
        <IconButton
          variant="accent"
          icon={Plus}
          label={t('agenda.addBooking')}
          disabled={!isOnline}
          onPress={onAddBooking}
          style={styles.addButton}
        />
      ) : null}
    </View>
  );
}

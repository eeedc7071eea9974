import Ban from 'lucide-react-native/icons/ban';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import { useIsNarrowScreen } from '../../hooks/ui/useIsNarrowScreen';
import { formatDate } from '../../lib/format/dates';
import { styles } from '../../styles/components/calendar/CalendarHeader.styles';
import { colors, fontScaleLimits } from '../../styles/theme';
import GradientHeader from '../ui/layout/GradientHeader';
import HeaderButton from '../ui/layout/HeaderButton';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import WeekStrip from './WeekStrip';

function formatMonth(localDate, today) {
  const year = localDate.slice(0, 4);
  return today.startsWith(year)
    ? formatDate(localDate, 'month')
    : `${formatDate(localDate, 'monthShort')} ${year}`;
}

/** Props: `onOpenMonth`, `onSearch`, `onBlockTime`, and WeekStrip's. */
export default function CalendarHeader({ onOpenMonth, onSearch, onBlockTime, ...weekProps }) {
  const { t } = useTranslation('calendar');
  const isNarrowScreen = useIsNarrowScreen();
  const month = formatMonth(weekProps.selectedDate, weekProps.today);

  return (
    <GradientHeader
      style={styles.header}
      leading={
        <Touchable
          aria-label={t('header.openMonth', { month })}
          onPress={onOpenMonth}
          style={styles.monthButton}
        >
          <Text
            variant="largeTitle"
            tone="onHeader"
            numberOfLines={1}
            maxFontSizeMultiplier={fontScaleLimits.compact}
            style={styles.month}
          >
            {month}
          </Text>
          <ChevronDown size={22} color={colors.onHeader} />
        </Touchable>
      }
      actions={
        <>
          <HeaderButton isIconOnly icon={Search} label={t('search.title')} onPress={onSearch} />
          <HeaderButton
            requiresNetwork
            isIconOnly={isNarrowScreen}
            icon={Ban}
            label={t('timeBlock.title')}
            onPress={onBlockTime}
          />
        </>
      }
    >
      <WeekStrip {...weekProps} />
    </GradientHeader>
  );
}

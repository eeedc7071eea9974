import Ban from 'lucide-react-native/icons/ban';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import { useIsNarrowScreen } from '../../hooks/ui/useIsNarrowScreen';
import { formatDate } from '../../lib/format/dates';
import { styles } from '../../styles/components/calendar/CalendarHeader.styles';
import { colors, fontScaleLimits } from '../../styles/theme';
import Text from '../ui/Text';
import SegmentedControl from '../ui/controls/SegmentedControl';
import Touchable from '../ui/controls/Touchable';
import GradientHeader from '../ui/layout/GradientHeader';
import HeaderButton from '../ui/layout/HeaderButton';
import WeekStrip from './WeekStrip';

const VIEWS = ['day', 'month'];

function formatMonth(localDate, today) {
  const year = localDate.slice(0, 4);
  return today.startsWith(year)
    ? formatDate(localDate, 'month')
    : `${formatDate(localDate, 'monthShort')} ${year}`;
}

/**
 * Props: `view` ('day' or 'month'), `onChangeView`, `onOpenPicker` (of a date or a month),
 * `onSearch`, `onBlockTime`, and WeekStrip's.
 */
export default function CalendarHeader({
  view,
  onChangeView,
  onOpenPicker,
  onSearch,
  onBlockTime,
  ...weekProps
}) {
  const { t } = useTranslation('calendar');
  const isNarrowScreen = useIsNarrowScreen();
  const month = formatMonth(weekProps.selectedDate, weekProps.today);

  return (
    <GradientHeader
      style={styles[view]}
      leading={
        <Touchable
          aria-label={t(`header.openPicker.${view}`, { month })}
          onPress={onOpenPicker}
          style={styles.monthButton}
        >
          <Text
            variant="largeTitle"
            tone="onHeader"
            numberOfLines={1}
            maxFontSizeMultiplier={fontScaleLimits.compact}
            style={styles.monthName}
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
      <SegmentedControl
        isOnHeader
        label={t('header.title')}
        value={view}
        options={VIEWS.map((name) => ({ value: name, label: t(`header.views.${name}`) }))}
        onChange={onChangeView}
      />
      {view === 'day' ? <WeekStrip {...weekProps} /> : null}
    </GradientHeader>
  );
}

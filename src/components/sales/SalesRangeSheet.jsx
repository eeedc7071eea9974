import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { useIsShortScreen } from '../../hooks/ui/useIsShortScreen';
import { listRangePresets } from '../../lib/payments/salesRanges';
import { styles } from '../../styles/components/sales/SalesRangeSheet.styles';
import DateRangeSheet from '../sheets/DateRangeSheet';
import Chip from '../ui/controls/Chip';

const MAX_RANGE_DAYS = 366;

/** Presets above a calendar. Props: `isOpen`, `onClose`, `today`, `value`, `onSelect({ from, to })`. */
export default function SalesRangeSheet({ today, value, onSelect, onClose, isOpen }) {
  const { t } = useTranslation('sales');
  // Wrapped presets would push the Apply button off a short screen.
  const isShortScreen = useIsShortScreen();
  const presets = listRangePresets(today);
  // In January two presets are the same range, and only one radio may be checked.
  const selectedPreset = presets.find(({ from, to }) => from === value?.from && to === value?.to);

  function selectPreset({ from, to }) {
    onClose();
    onSelect({ from, to });
  }

  const presetChips = (
    <View role="radiogroup" aria-label={t('range.title')} style={styles.presets}>
      {presets.map((preset) => (
        <Chip
          key={preset.name}
          label={t(`range.${preset.name}`)}
          isSelected={preset === selectedPreset}
          onPress={() => selectPreset(preset)}
        />
      ))}
    </View>
  );

  return (
    <DateRangeSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('range.title')}
      value={value}
      maxDate={today}
      maxDayCount={MAX_RANGE_DAYS}
      onSelect={onSelect}
    >
      {isShortScreen ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.scrollerContent}
        >
          {presetChips}
        </ScrollView>
      ) : (
        presetChips
      )}
    </DateRangeSheet>
  );
}

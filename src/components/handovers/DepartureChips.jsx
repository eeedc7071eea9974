import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatTime } from '../../lib/format/dates';
import { styles } from '../../styles/components/handovers/DepartureChips.styles';
import FieldFrame from '../forms/FieldFrame';
import Chip from '../ui/controls/Chip';

/** Shortcuts to the start times of `slots`. `value` and `onChange` take a local time. */
export default function DepartureChips({ slots, value, onChange }) {
  const { t } = useTranslation('handover');
  if (slots.length === 0) return null;

  return (
    <FieldFrame label={t('accept.departures')}>
      <View role="radiogroup" aria-label={t('accept.departures')} style={styles.chips}>
        {slots.map(({ id, local_time: localTime }) => (
          <Chip
            key={id}
            label={formatTime(localTime)}
            isSelected={localTime === value}
            onPress={() => onChange(localTime)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

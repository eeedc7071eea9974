import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from '../../styles/components/ui/CapacityBar.styles';

const MAX_SEAT_SEGMENTS = 12;

function listSegments(capacity, confirmedCount, heldCount) {
  const groups = [
    { status: 'confirmed', seatCount: confirmedCount },
    { status: 'held', seatCount: heldCount },
    { status: 'free', seatCount: capacity - confirmedCount - heldCount },
  ].filter((group) => group.seatCount > 0);
  if (capacity > MAX_SEAT_SEGMENTS) return groups;
  return groups.flatMap(({ status, seatCount }) => Array(seatCount).fill({ status, seatCount: 1 }));
}

/**
 * One segment per seat, or proportional segments above 12 seats.
 * Props: `capacity`, `confirmedCount`, `heldCount`.
 */
export default function CapacityBar({ capacity, confirmedCount, heldCount = 0 }) {
  const { t } = useTranslation();
  const labelKey = heldCount > 0 ? 'capacity.summaryWithHeld' : 'capacity.summary';

  return (
    <View
      accessible
      role="img"
      aria-label={t(labelKey, { capacity, confirmedCount, heldCount })}
      style={styles.bar}
    >
      {listSegments(capacity, confirmedCount, heldCount).map(({ status, seatCount }, index) => (
        <View key={index} style={[styles.segment, styles[status], { flex: seatCount }]} />
      ))}
    </View>
  );
}

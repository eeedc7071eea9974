import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../hooks/device/services';
import { styles } from '../../styles/components/packageDetail/MeetingPointCard.styles';
import { colors } from '../../styles/theme';
import Card from '../ui/Card';
import ListRow from '../ui/lists/ListRow';

const REGION_SPAN = { latDelta: 0.03, lngDelta: 0.03 };
const PIN_ANCHOR = { x: 0.5, y: 1 };

export default function MeetingPointCard({ detail, onOpenMaps }) {
  const { t } = useTranslation('search');
  const { isAvailable, MapView } = useServices().map;
  const { lat, lng } = detail;
  const name = detail.meeting_point_name || detail.guide.area_name || t('detail.meetingPoint');
  const marker = {
    id: 'meeting-point',
    lat,
    lng,
    anchor: PIN_ANCHOR,
    accessibilityLabel: t('detail.meetingPoint'),
    view: <MapPin size={36} color={colors.primary} fill={colors.accent} strokeWidth={1.5} />,
  };

  return (
    <Card variant="flush">
      {isAvailable ? (
        <View style={styles.mapFrame}>
          <MapView
            isInteractive={false}
            accessibilityLabel={t('detail.meetingPointMap')}
            initialRegion={{ lat, lng, ...REGION_SPAN }}
            markers={[marker]}
            style={styles.map}
          />
        </View>
      ) : null}
      <ListRow
        role="link"
        icon={MapPin}
        title={name}
        subtitle={t('detail.openMaps')}
        onPress={onOpenMaps}
        style={styles.row}
      />
    </Card>
  );
}

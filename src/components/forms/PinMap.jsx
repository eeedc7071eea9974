import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../hooks/device/services';
import { getPinRegion, roundPin } from '../../lib/catalog/pins';
import { styles } from '../../styles/components/forms/PinMap.styles';
import { colors } from '../../styles/theme';
import Badge from '../ui/Badge';

const POINT_VIEW_RADIUS_KM = 3;
const PIN_TIP_ANCHOR = { x: 0.5, y: 0.95 };
const CIRCLE_COLORS = { strokeColor: colors.accent, fillColor: colors.mapArea };

/** A map on which a tap sets `pin`. Props: `label`, `pin`, `radiusKm` (draws a circle), `onChange`. */
export default function PinMap({ label, pin, radiusKm, onChange }) {
  const { t } = useTranslation('catalog');
  const { MapView } = useServices().map;
  const mapRef = useRef(null);
  const viewRadiusKm = radiusKm ?? POINT_VIEW_RADIUS_KM;
  const { lat, lng } = pin ?? {};
  const visibleTargetRef = useRef([lat, lng, viewRadiusKm].join());

  // The camera follows a pin or radius that was set outside the map, and stays put after a tap.
  useEffect(() => {
    const target = [lat, lng, viewRadiusKm].join();
    if (lat !== undefined && target !== visibleTargetRef.current) {
      mapRef.current.moveToRegion(getPinRegion({ lat, lng }, viewRadiusKm));
    }
    visibleTargetRef.current = target;
  }, [lat, lng, viewRadiusKm]);

  function selectCoordinate(coordinate) {
    const nextPin = roundPin(coordinate);
    // The first tap is on a map of the world, so that one does zoom in.
    if (pin) visibleTargetRef.current = [nextPin.lat, nextPin.lng, viewRadiusKm].join();
    onChange(nextPin);
  }

  const marker = {
    id: 'pin',
    ...pin,
    anchor: PIN_TIP_ANCHOR,
    accessibilityLabel: t('pin.marker'),
    view: <MapPin size={36} strokeWidth={1.5} color={colors.primary} fill={colors.accent} />,
  };

  return (
    <View style={styles.frame}>
      <MapView
        ref={mapRef}
        accessibilityLabel={t('pin.map', { label })}
        initialRegion={getPinRegion(pin, viewRadiusKm)}
        markers={pin ? [marker] : []}
        circle={pin && radiusKm ? { ...pin, radiusKm, ...CIRCLE_COLORS } : undefined}
        onPress={selectCoordinate}
        style={styles.map}
      />
      <Badge
        tone="dark"
        label={t(pin ? 'pin.tapToMove' : 'pin.tapToPlace')}
        style={styles.prompt}
      />
    </View>
  );
}

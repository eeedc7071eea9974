import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../hooks/device/services';
import { formatPin, roundPin } from '../../lib/catalog/pins';
import { styles } from '../../styles/components/forms/PinField.styles';
import Banner from '../ui/Banner';
import Card from '../ui/Card';
import Button from '../ui/controls/Button';
import ListRow from '../ui/lists/ListRow';
import CoordinatesSheet from './CoordinatesSheet';
import FieldFrame from './FieldFrame';
import PinMap from './PinMap';

/**
 * Sets `{ lat, lng }` from the map, the device's location or typed coordinates.
 * Props: `label`, `hint`, `error`, `value`, `onChange`, `radiusKm`.
 */
export default function PinField({ label, hint, error, value, onChange, radiusKm }) {
  const { t } = useTranslation('catalog');
  const { map, location, links } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // 'idle', 'locating', 'failed', or the permission status that prevented locating.
  const [locationStatus, setLocationStatus] = useState('idle');

  function changePin(pin) {
    setLocationStatus('idle');
    onChange(pin);
  }

  async function moveToDeviceLocation() {
    setLocationStatus('locating');
    try {
      const permissionStatus = await location.requestPermission();
      if (permissionStatus === 'granted') changePin(roundPin(await location.getPosition()));
      else setLocationStatus(permissionStatus);
    } catch {
      setLocationStatus('failed');
    }
  }

  return (
    <View style={styles.field}>
      {/* The message precedes the map, below which a small screen would hide it. */}
      <FieldFrame label={label} hint={hint} error={error} />
      {map.isAvailable ? (
        <PinMap label={label} pin={value} radiusKm={radiusKm} onChange={changePin} />
      ) : (
        <Card variant="list">
          <ListRow
            icon={MapPin}
            tone={value ? 'success' : 'neutral'}
            title={value ? formatPin(value) : t('pin.notSet')}
            subtitle={t('pin.noMap')}
          />
        </Card>
      )}
      <View style={styles.actions}>
        <Button
          variant="outline"
          isSmall
          icon={LocateFixed}
          label={t('pin.useLocation')}
          isLoading={locationStatus === 'locating'}
          onPress={moveToDeviceLocation}
          style={styles.action}
        />
        <Button
          variant="outline"
          isSmall
          label={t('pin.enterCoordinates')}
          onPress={() => setIsSheetOpen(true)}
          style={styles.action}
        />
      </View>
      {['denied', 'blocked', 'failed'].includes(locationStatus) ? (
        <Banner
          tone="warning"
          message={t(locationStatus === 'failed' ? 'pin.locationFailed' : 'pin.locationDenied')}
          actionLabel={locationStatus === 'blocked' ? t('pin.openSettings') : undefined}
          onAction={() => links.openSettings()}
        />
      ) : null}
      <CoordinatesSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        pin={value}
        onSelect={changePin}
      />
    </View>
  );
}

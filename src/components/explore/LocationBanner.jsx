import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';

import Banner from '../ui/Banner';

/** `problem` is that of useDevicePosition. */
export default function LocationBanner({ problem, onEnable }) {
  const { t } = useTranslation('search');

  return (
    <Banner
      tone="warning"
      icon={MapPinOff}
      title={t(`location.${problem}.title`)}
      message={t(`location.${problem}.message`)}
      actionLabel={t(`location.${problem}.action`)}
      onAction={onEnable}
    />
  );
}

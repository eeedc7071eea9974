import { useTranslation } from 'react-i18next';

import { showToast } from '../../lib/toast';
import { useServices } from './services';

/** Returns `openMaps({ lat, lng })`, which shows the point in the maps app or the browser. */
export function useOpenMaps() {
  const { t } = useTranslation('search');
  const { links } = useServices();

  return function openMaps({ lat, lng }) {
    links
      .openUrl(`https://www.google.com/maps/search/?api=1&query=${lat},${lng}`)
      .catch(() => showToast({ type: 'error', title: t('detail.openMapsFailed') }));
  };
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../lib/toast';
import { useServices } from './services';

/** `pickPhotos(limit)` resolves to the compressed selection, or to `[]` after showing a failure. */
export function usePickPhotos() {
  const { t } = useTranslation('catalog');
  const { photos } = useServices();
  const [isPicking, setIsPicking] = useState(false);

  async function pickPhotos(limit) {
    setIsPicking(true);
    try {
      return await photos.pickPhotos({ limit });
    } catch {
      showToast({ type: 'error', title: t('photos.pickFailed') });
      return [];
    } finally {
      setIsPicking(false);
    }
  }

  return { pickPhotos, isPicking };
}

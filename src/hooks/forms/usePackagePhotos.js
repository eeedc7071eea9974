import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deletePackagePhoto, reorderPackagePhotos } from '../../lib/api/packages';
import { showTitledErrorToast } from '../../lib/errorToast';
import { useInvalidatePackageData } from '../queries/catalog/packages';
import { usePackageUploads, usePhotoUploader } from '../queries/catalog/photoUploads';
import { usePickPhotos } from '../device/usePickPhotos';
import { queryKeys } from '../queries/queryKeys';

const MAX_PHOTO_COUNT = 10;

/** A new package keeps its photos on the device until `uploadDrafts` receives its id. */
function useDraftPhotos(uploader) {
  const [drafts, setDrafts] = useState([]);
  return {
    photos: drafts,
    hasDrafts: drafts.length > 0,
    appendPhotos: (pickedPhotos) => setDrafts((current) => [...current, ...pickedPhotos]),
    reorderPhotos: setDrafts,
    deletePhoto: (photo) => setDrafts(drafts.filter(({ id }) => id !== photo.id)),
    uploadDrafts: (packageId) => uploader.startUploads(packageId, drafts),
  };
}

/** A saved package sends each change at once, and shows it before the server answers. */
function useStoredPhotos(uploader, tripPackage) {
  const { t } = useTranslation('catalog');
  const queryClient = useQueryClient();
  const invalidatePackageData = useInvalidatePackageData();
  const photos = (tripPackage?.photos ?? []).map((photo) => ({ ...photo, uri: photo.card_url }));

  async function applyChange(nextPhotos, sendRequest) {
    const queryKey = queryKeys.catalog.editedPackage(tripPackage.id);
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, { ...tripPackage, photos: nextPhotos });
    try {
      await sendRequest();
    } catch (error) {
      queryClient.setQueryData(queryKey, tripPackage);
      showTitledErrorToast(t('photos.changeFailed'), error);
    }
    invalidatePackageData();
  }

  function reorderPhotos(orderedPhotos) {
    const photoIds = orderedPhotos.map(({ id }) => id);
    applyChange(orderedPhotos, () => reorderPackagePhotos(tripPackage.id, photoIds));
  }

  function deletePhoto(photo) {
    const remainingPhotos = photos.filter(({ id }) => id !== photo.id);
    applyChange(remainingPhotos, () => deletePackagePhoto(tripPackage.id, photo.id));
  }

  const appendPhotos = (pickedPhotos) => uploader.startUploads(tripPackage.id, pickedPhotos);
  return { photos, hasDrafts: false, appendPhotos, reorderPhotos, deletePhoto };
}

/** Returns the props of PhotoGrid, `hasDrafts` and `uploadDrafts`. `tripPackage` may be null. */
export function usePackagePhotos(tripPackage) {
  const uploader = usePhotoUploader();
  const draftPhotos = useDraftPhotos(uploader);
  const storedPhotos = useStoredPhotos(uploader, tripPackage);
  const uploads = usePackageUploads(tripPackage?.id);
  const { pickPhotos, isPicking } = usePickPhotos();
  const source = tripPackage ? storedPhotos : draftPhotos;

  async function addPhotos() {
    const pickedPhotos = await pickPhotos(MAX_PHOTO_COUNT - source.photos.length - uploads.length);
    source.appendPhotos(pickedPhotos.map((photo) => ({ ...photo, id: randomUUID() })));
  }

  return {
    hasDrafts: source.hasDrafts,
    uploadDrafts: draftPhotos.uploadDrafts,
    gridProps: {
      photos: source.photos,
      uploads,
      maxCount: MAX_PHOTO_COUNT,
      isPicking,
      onAdd: addPhotos,
      onReorder: source.reorderPhotos,
      onDelete: source.deletePhoto,
      onRetryUpload: uploader.retryUpload,
      onRemoveUpload: (upload) => uploader.removeUpload(upload.id),
    },
  };
}

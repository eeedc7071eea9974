import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { getErrorMessage, getFieldErrorMessage } from '../../../lib/api/errors';
import {
  deletePackagePhoto,
  reorderPackagePhotos,
  uploadPackagePhoto,
} from '../../../lib/api/resources/packages';
import { showToast } from '../../../lib/toast';
import { usePhotoUploadStore } from '../../../stores/photoUploadStore';
import { queryKeys } from '../queryKeys';
import { useInvalidatePackageData } from './packages';

const STARTED_UPLOAD = { status: 'uploading', progress: 0, errorMessage: undefined };

export function getUploadErrorMessage(error) {
  return error.fields?.photo ? getFieldErrorMessage(error.fields.photo) : getErrorMessage(error);
}

/** The running and failed uploads of `tripPackage`, which is null for a new one. */
export function usePackageUploads(tripPackage) {
  // An upload whose response was lost has failed for the app, but the package has its photo.
  useEffect(() => {
    const { uploads, removeUpload } = usePhotoUploadStore.getState();
    const isStored = (upload) => tripPackage?.photos.some(({ id }) => id === upload.id);
    uploads.filter(isStored).forEach(({ id }) => removeUpload(id));
  }, [tripPackage]);

  return usePhotoUploadStore(
    useShallow(({ uploads }) => uploads.filter(({ packageId }) => packageId === tripPackage?.id)),
  );
}

/** The mutation takes `{ packageId, deletedIds, orderedIds }`, both lists of stored photos. */
export function useSavePhotoEdits() {
  async function savePhotoEdits({ packageId, deletedIds, orderedIds }) {
    for (const photoId of deletedIds) await deletePackagePhoto(packageId, photoId);
    if (orderedIds.length > 1) await reorderPackagePhotos(packageId, orderedIds);
  }

  return useMutation({ mutationFn: savePhotoEdits, onSettled: useInvalidatePackageData() });
}

/** Returns `startUploads(packageId, pickedPhotos)`, `retryUpload(upload)` and `removeUpload(id)`. */
export function usePhotoUploader() {
  const { t } = useTranslation('catalog');
  const queryClient = useQueryClient();
  const invalidatePackageData = useInvalidatePackageData();
  const { addUploads, updateUpload, removeUpload } = usePhotoUploadStore.getState();

  function insertStoredPhoto(packageId, photo) {
    queryClient.setQueryData(queryKeys.catalog.editedPackage(packageId), (tripPackage) => {
      if (!tripPackage) return undefined;
      const photos = tripPackage.photos.filter(({ id }) => id !== photo.id);
      photos.splice(photo.position, 0, photo);
      return { ...tripPackage, photos };
    });
  }

  async function sendUpload(upload) {
    const { id, packageId } = upload;
    try {
      const reportProgress = (progress) => updateUpload(id, { progress });
      insertStoredPhoto(packageId, await uploadPackagePhoto(upload, reportProgress));
      removeUpload(id);
    } catch (error) {
      const errorMessage = getUploadErrorMessage(error);
      updateUpload(id, { status: 'failed', errorMessage });
      showToast({ type: 'error', title: t('photos.uploadFailed'), message: errorMessage });
    }
    invalidatePackageData();
  }

  async function startUploads(packageId, pickedPhotos) {
    const uploads = pickedPhotos.map((photo) => ({ ...photo, ...STARTED_UPLOAD, packageId }));
    addUploads(uploads);
    // Sequential, because each photo's position counts the ones before it.
    for (const upload of uploads) await sendUpload(upload);
  }

  function retryUpload(upload) {
    updateUpload(upload.id, STARTED_UPLOAD);
    return sendUpload(upload);
  }

  return { startUploads, retryUpload, removeUpload };
}

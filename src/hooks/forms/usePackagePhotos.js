import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { MAX_PHOTO_COUNT } from '../../lib/limits';
import { usePickPhotos } from '../device/usePickPhotos';
import {
  usePackageUploads,
  usePhotoUploader,
  useSavePhotoEdits,
} from '../queries/catalog/photoUploads';

/** `drafts` are picked photos that are still on the device only. */
const NO_EDITS = { drafts: [], deletedIds: [], orderedIds: [] };

/** The photos that `orderedIds` does not list follow the listed ones. */
function applyEdits(storedPhotos, { drafts, deletedIds, orderedIds }) {
  const photos = [...storedPhotos.map((photo) => ({ ...photo, uri: photo.card_url })), ...drafts];
  const getRank = ({ id }) => (orderedIds.includes(id) ? orderedIds.indexOf(id) : photos.length);
  return photos
    .filter(({ id }) => !deletedIds.includes(id))
    .sort((first, second) => getRank(first) - getRank(second));
}

/**
 * Holds additions, deletions and moves until `savePhotos(packageId)`, so that discarding the edits
 * also discards these. `tripPackage` is null for a new package. `gridProps` go to PhotoGrid.
 */
export function usePackagePhotos(tripPackage) {
  const [edits, setEdits] = useState(NO_EDITS);
  const uploader = usePhotoUploader();
  const savePhotoEdits = useSavePhotoEdits();
  const { pickPhotos, isPicking } = usePickPhotos();
  const storedPhotos = tripPackage?.photos ?? [];
  const isStored = (photoId) => storedPhotos.some(({ id }) => id === photoId);
  const uploads = usePackageUploads(tripPackage);
  const photos = applyEdits(storedPhotos, edits);

  async function addPhotos() {
    const pickedPhotos = await pickPhotos(MAX_PHOTO_COUNT - photos.length - uploads.length);
    const newDrafts = pickedPhotos.map((photo) => ({ ...photo, id: randomUUID() }));
    if (newDrafts.length === 0) return;
    setEdits((current) => ({ ...current, drafts: [...current.drafts, ...newDrafts] }));
  }

  async function savePhotos(packageId) {
    if (edits === NO_EDITS) return;
    // Sending an order that the guide did not change would undo one that was saved elsewhere.
    const isReordered = edits.orderedIds.length > 0;
    await savePhotoEdits.mutateAsync({
      packageId,
      deletedIds: edits.deletedIds.filter(isStored),
      orderedIds: isReordered ? photos.map(({ id }) => id).filter(isStored) : [],
    });
    const positionedPhotos = photos.map((photo, position) => ({ ...photo, position }));
    // The uploads go on after the editor closes.
    uploader.startUploads(
      packageId,
      positionedPhotos.filter(({ id }) => !isStored(id)),
    );
    setEdits(NO_EDITS);
  }

  return {
    hasEdits: edits !== NO_EDITS,
    savePhotos,
    gridProps: {
      photos,
      uploads,
      maxCount: MAX_PHOTO_COUNT,
      isPicking,
      onAdd: addPhotos,
      onReorder: (ordered) => setEdits({ ...edits, orderedIds: ordered.map(({ id }) => id) }),
      onDelete: ({ id }) => setEdits({ ...edits, deletedIds: [...edits.deletedIds, id] }),
      onRetryUpload: uploader.retryUpload,
      onRemoveUpload: (upload) => uploader.removeUpload(upload.id),
    },
  };
}

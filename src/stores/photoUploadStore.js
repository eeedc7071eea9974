import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { useSessionStore } from './sessionStore';

/** A restart ends every request, so an upload is always restored as failed. */
function createStoredUpload({ id, packageId, position, uri, file }) {
  return { id, packageId, position, uri, file, status: 'failed', progress: 0 };
}

/**
 * The package photos that the server does not have yet. They persist in AsyncStorage, so that a
 * failed upload can be retried after the guide has left the editor or restarted the app.
 *
 * @typedef {{ id: string, packageId: string, position?: number, uri: string, file: object,
 *   status: 'uploading' | 'failed', progress: number, errorMessage?: string }} PhotoUpload
 */
export const usePhotoUploadStore = create(
  persist(
    (set) => ({
      /** @type {PhotoUpload[]} */
      uploads: [],
      addUploads: (newUploads) => set(({ uploads }) => ({ uploads: [...uploads, ...newUploads] })),
      updateUpload: (id, changes) =>
        set(({ uploads }) => ({
          uploads: uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
        })),
      removeUpload: (id) =>
        set(({ uploads }) => ({ uploads: uploads.filter((upload) => upload.id !== id) })),
    }),
    {
      name: 'trailhand.photoUploads',
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ uploads }) => ({ uploads: uploads.map(createStoredUpload) }),
    },
  ),
);

useSessionStore.subscribe(({ user }, { user: previousUser }) => {
  if (previousUser && previousUser.id !== user?.id) usePhotoUploadStore.setState({ uploads: [] });
});

import { create } from 'zustand';

/**
 * The package photos that the server does not have yet. They are kept outside the editor, so that
 * an upload continues and a failed one can be retried after the guide has left it.
 *
 * @typedef {{ id: string, packageId: string, uri: string, file: object,
 *   status: 'uploading' | 'failed', progress: number, errorMessage?: string }} PhotoUpload
 */
export const usePhotoUploadStore = create((set) => ({
  /** @type {PhotoUpload[]} */
  uploads: [],
  addUploads: (newUploads) => set(({ uploads }) => ({ uploads: [...uploads, ...newUploads] })),
  updateUpload: (id, changes) =>
    set(({ uploads }) => ({
      uploads: uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
    })),
  removeUpload: (id) =>
    set(({ uploads }) => ({ uploads: uploads.filter((upload) => upload.id !== id) })),
}));

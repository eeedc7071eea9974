import { apiClient, createUploadConfig } from './client';

/** Posts `file` as the multipart field `photo`. `onProgress` receives a fraction from 0 to 1. */
export function postPhoto(path, file, { params, onProgress } = {}) {
  const body = new FormData();
  body.append('photo', file);
  return apiClient.post(path, body, { ...createUploadConfig(onProgress), params });
}

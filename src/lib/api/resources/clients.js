import { apiClient, createIdempotentConfig, createUploadConfig } from '../client';
import { getCsv } from '../csv';
import { ignoreNotFound } from '../errors';

/** @typedef {import('../types').components['schemas']['Client']} Client */
/** @typedef {import('../types').components['schemas']['ListedClient']} ListedClient */
/** @typedef {import('../types').components['schemas']['ImportPreview']} ImportPreview */
/** @typedef {import('../types').components['schemas']['ImportSummary']} ImportSummary */

// Each of these requests reads or writes up to 5,000 rows.
const IMPORT_CONFIG = { timeout: 120_000 };

/** @returns {Promise<{ items: ListedClient[], next_cursor: string | null }>} */
export function listClients(params) {
  return apiClient.get('/me/clients', { params });
}

/** @returns {Promise<Client>} */
export function getClient(clientId) {
  return apiClient.get(`/me/clients/${clientId}`);
}

/** @returns {Promise<Client>} */
export function updateClient(clientId, changes) {
  return apiClient.patch(`/me/clients/${clientId}`, changes);
}

/** @returns {Promise<Client>} */
export function mergeClients(clientId, duplicateId, idempotencyKey) {
  const body = { duplicate_id: duplicateId };
  return apiClient.post(
    `/me/clients/${clientId}/merge`,
    body,
    createIdempotentConfig(idempotencyKey),
  );
}

export function eraseClient(clientId) {
  return apiClient.delete(`/me/clients/${clientId}`).catch(ignoreNotFound);
}

/** @returns {Promise<string>} */
export function getClientsCsv() {
  return getCsv('/me/clients.csv');
}

/** @returns {Promise<{ items: string[] }>} */
export function listChannels() {
  return apiClient.get('/me/channels');
}

/** @returns {Promise<ImportPreview>} */
export function createImport({ name, file }, onProgress) {
  const body = new FormData();
  body.append('file_name', name);
  body.append('file', file);
  return apiClient.post('/me/imports', body, createUploadConfig(onProgress));
}

/** @returns {Promise<{ items: ImportSummary[] }>} */
export function listImports() {
  return apiClient.get('/me/imports');
}

/** @returns {Promise<ImportPreview>} */
export function getImport(importId) {
  return apiClient.get(`/me/imports/${importId}`, IMPORT_CONFIG);
}

/** @returns {Promise<ImportPreview>} */
export function updateImport(importId, change) {
  return apiClient.patch(`/me/imports/${importId}`, change, IMPORT_CONFIG);
}

/** @returns {Promise<ImportSummary>} */
export function commitImport(importId, params) {
  return apiClient.post(`/me/imports/${importId}/commit`, {}, { ...IMPORT_CONFIG, params });
}

/** @returns {Promise<ImportSummary>} */
export function deleteImport(importId) {
  return apiClient.delete(`/me/imports/${importId}`, IMPORT_CONFIG);
}

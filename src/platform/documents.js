import { getDocumentAsync } from 'expo-document-picker';

export const documents = {
  /**
   * Opens the system file picker. `file` is the value for `FormData.append`. Cancelling returns null.
   *
   * @returns {Promise<{ name: string, size?: number, file: object } | null>}
   */
  async pickDocument() {
    // No type filter: Android's providers give a CSV file many types, and the server checks it.
    const result = await getDocumentAsync();
    if (result.canceled) return null;
    const [{ uri, name, size }] = result.assets;
    return { name, size, file: { uri, name: 'upload', type: 'application/octet-stream' } };
  },
};

import { getDocumentAsync } from 'expo-document-picker';

import { documents } from '../../src/platform/documents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('returns null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documents.pickDocument()).toBeNull();
});

test("keeps the file's own name out of the multipart header", async () => {
  const asset = { uri: 'file:///cache/1.csv', name: 'Saison "été".csv', size: 120 };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await documents.pickDocument()).toEqual({
    name: 'Saison "été".csv',
    size: 120,
    file: { uri: 'file:///cache/1.csv', name: 'upload', type: 'application/octet-stream' },
  });
});

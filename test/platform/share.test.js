import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { share } from '../../src/platform/share';

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => ({
    uri: `${directory}/${name}`,
    create: jest.fn(),
    write: jest.fn(),
  })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('passes the URL in the field that the platform reads', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({});

  await share.shareText({ message: 'Book me', url: 'https://example.com/g/nora' });

  expect(Share.share).toHaveBeenCalledWith(
    Platform.select({
      android: { message: 'Book me https://example.com/g/nora' },
      ios: { message: 'Book me', url: 'https://example.com/g/nora' },
    }),
  );
});

test('shares text as a cached file of its type', async () => {
  await share.shareFile({ fileName: 'sales.csv', mimeType: 'text/csv', content: 'a,b' });

  expect(File.mock.results[0].value.write).toHaveBeenCalledWith('a,b');
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/sales.csv', {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
});

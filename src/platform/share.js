import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

const IOS_TYPE_IDENTIFIERS = {
  'image/png': 'public.png',
  'text/calendar': 'com.apple.ical.ics',
  'text/csv': 'public.comma-separated-values-text',
};

/** The system share sheet. */
export const share = {
  /** @param {{ message?: string, url?: string }} content */
  shareText({ message, url }) {
    // Android ignores `url`, so it becomes part of the message.
    return Platform.OS === 'android'
      ? Share.share({ message: [message, url].filter(Boolean).join(' ') })
      : Share.share({ message, url });
  },

  /** @param {{ fileName: string, mimeType: string, content: string | Uint8Array }} file */
  async shareFile({ fileName, mimeType, content }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, UTI: IOS_TYPE_IDENTIFIERS[mimeType] });
  },
};

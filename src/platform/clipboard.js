import { setStringAsync } from 'expo-clipboard';

export const clipboard = {
  copyText: (text) => setStringAsync(text),
};

import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  // The list is inverted, so its end is the top, where a short conversation starts.
  content: { justifyContent: 'flex-end', gap: spacing.md },
});

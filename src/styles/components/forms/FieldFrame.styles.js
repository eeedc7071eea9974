import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  frame: { gap: 6 },
  footer: { flexDirection: 'row', gap: spacing.sm },
  message: { flex: 1 },
});

import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../theme';

export const styles = StyleSheet.create({
  footer: { gap: spacing.lg },
  note: { ...layout.row, justifyContent: 'center', gap: spacing.sm },
  noteText: { flexShrink: 1 },
});

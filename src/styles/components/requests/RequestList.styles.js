import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../theme';

export const styles = StyleSheet.create({
  footer: { ...layout.row, justifyContent: 'center', gap: spacing.sm },
  footerText: { flexShrink: 1 },
});

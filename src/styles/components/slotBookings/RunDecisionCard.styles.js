import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../theme';

export const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    backgroundColor: colors.warningSurface,
    borderColor: colors.warningBorder,
  },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});

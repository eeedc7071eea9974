import { StyleSheet } from 'react-native';

import { colors, layout, radius, shadows, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  // The controls under a toast stay usable.
  toast: {
    ...layout.row,
    width: '92%',
    gap: spacing.md,
    padding: spacing.card,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.card,
    pointerEvents: 'none',
    ...shadows.floating,
  },
  text: { flex: 1 },
});

import { StyleSheet } from 'react-native';

import { colors, layout, radius, shadows, spacing } from '../theme';

export const styles = StyleSheet.create({
  // The toast covers the header, whose buttons must stay usable.
  toast: {
    ...layout.row,
    width: '92%',
    gap: spacing.md,
    padding: spacing.card,
    backgroundColor: colors.card,
    borderRadius: radius.card,
    pointerEvents: 'none',
    ...shadows.floating,
  },
  text: { flex: 1 },
});

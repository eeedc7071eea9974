import { StyleSheet } from 'react-native';

import { colors, layout, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  bar: {
    ...layout.row,
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  leading: { flex: 1 },
  actions: { flex: 1, gap: spacing.sm },
  sideActions: { width: '45%', gap: spacing.sm },
});

import { StyleSheet } from 'react-native';

import { colors, radius, sizes, spacing } from '../../theme';

export const styles = StyleSheet.create({
  target: { flex: 1, minWidth: 0, padding: 1 },
  cell: {
    flexGrow: 1,
    minHeight: 66,
    gap: spacing.xxs,
    padding: spacing.xxs,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sm,
  },
  short: { minHeight: sizes.touchTarget },
  past: { backgroundColor: colors.page },
  selected: { padding: 1, borderWidth: 2, borderColor: colors.primary },
  number: { alignSelf: 'center', alignItems: 'center', minWidth: 24, borderRadius: radius.pill },
  today: { backgroundColor: colors.accent },
  chip: { paddingVertical: 1, borderRadius: spacing.xs },
  chipText: { fontWeight: '700', letterSpacing: -0.4 },
});

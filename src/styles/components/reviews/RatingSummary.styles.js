import { StyleSheet } from 'react-native';

import { colors, layout, radius, spacing } from '../../theme';

export const styles = StyleSheet.create({
  card: { ...layout.row, gap: spacing.lg },
  average: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xs },
  bars: { flex: 1, gap: spacing.xs },
  barRow: { ...layout.row, gap: spacing.xs },
  rating: { fontVariant: ['tabular-nums'] },
  track: {
    flex: 1,
    height: 8,
    marginLeft: spacing.xs,
    backgroundColor: colors.muted,
    borderRadius: radius.pill,
  },
  fill: { height: '100%', backgroundColor: colors.accent, borderRadius: radius.pill },
  count: { minWidth: spacing.xxl },
});

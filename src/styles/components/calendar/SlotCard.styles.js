import { StyleSheet } from 'react-native';

import { layout, sizes, spacing } from '../../theme';

export const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
  summary: {
    gap: spacing.sm,
    paddingHorizontal: spacing.card,
    paddingTop: spacing.card,
    paddingBottom: spacing.sm,
  },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: { flex: 1 },
  booking: {
    ...layout.row,
    minHeight: sizes.touchTarget,
    gap: spacing.sm,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.xxs,
  },
  bookingText: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  clientName: { maxWidth: '100%' },
});

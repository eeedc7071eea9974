import { StyleSheet } from 'react-native';

import { layout, sizes, spacing } from '../../theme';

export const styles = StyleSheet.create({
  summary: { ...layout.row, paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
  figures: { flex: 1, alignItems: 'center' },
  weekdays: { paddingHorizontal: spacing.xs },
  content: { flexGrow: 1, paddingHorizontal: spacing.xs },
  skeleton: { gap: spacing.xs, paddingHorizontal: spacing.xs },
  week: { flexDirection: 'row', flexGrow: 1 },
  emptyCell: { flex: 1, padding: 1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  dayBar: {
    ...layout.row,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  dayCard: { ...layout.row, flex: 1, paddingVertical: spacing.sm },
  dayText: { flex: 1 },
  addButton: { width: sizes.button, height: sizes.button },
});

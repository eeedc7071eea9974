import { StyleSheet } from 'react-native';

import { layout, sizes, spacing } from '../../theme';

export const styles = StyleSheet.create({
  compactHeader: { gap: spacing.xs, paddingBottom: spacing.sm },
  rows: { alignSelf: 'stretch', gap: spacing.sm },
  row: {
    ...layout.row,
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
    gap: spacing.sm,
  },
  searchField: { flex: 1 },
});

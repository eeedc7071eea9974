import { StyleSheet } from 'react-native';

import { layout, sizes, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  row: {
    ...layout.row,
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});

import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../theme';

export const styles = StyleSheet.create({
  cover: { width: '100%', height: 148 },
  countdown: { position: 'absolute', top: spacing.md, left: spacing.md },
  details: { padding: spacing.card, gap: spacing.xs },
  titleRow: {
    ...layout.row,
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  title: { flexShrink: 1 },
});

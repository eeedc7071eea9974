import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../theme';

export const styles = StyleSheet.create({
  card: { ...layout.row, gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
  titleRow: {
    ...layout.row,
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { maxWidth: '100%' },
});

import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  header: {
    ...layout.row,
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
  detail: { flexShrink: 1 },
});

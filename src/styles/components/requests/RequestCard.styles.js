import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../theme';

export const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { gap: spacing.md },
  row: { ...layout.row, gap: spacing.md },
  titles: { flex: 1 },
  schedule: { ...layout.row, flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.sm },
  date: { ...layout.row, flexShrink: 1, gap: spacing.xs },
  dateText: { flexShrink: 1 },
});

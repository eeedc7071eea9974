import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  list: { ...layout.content, flexShrink: 1, overflow: 'hidden' },
  cardLines: { padding: spacing.card, gap: spacing.sm },
  cardFooter: { flexDirection: 'row', justifyContent: 'space-between' },
  row: { ...layout.row, gap: spacing.md },
  rowLines: { flex: 1, gap: spacing.sm },
});

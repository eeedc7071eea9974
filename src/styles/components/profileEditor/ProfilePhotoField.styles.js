import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../theme';

export const styles = StyleSheet.create({
  row: { ...layout.row, gap: spacing.lg },
  details: { flex: 1, gap: spacing.xs },
  actions: { ...layout.row, flexWrap: 'wrap', columnGap: spacing.md },
});

import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../theme';

export const styles = StyleSheet.create({
  row: { ...layout.row, gap: spacing.xs },
  text: { flex: 1 },
  value: { minWidth: 30 },
});

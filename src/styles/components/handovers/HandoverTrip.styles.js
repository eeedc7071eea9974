import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../theme';

export const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { ...layout.row, gap: spacing.md },
  text: { flex: 1 },
});

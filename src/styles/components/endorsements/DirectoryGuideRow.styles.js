import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../theme';

export const styles = StyleSheet.create({
  // The button moves below the name when the row is too narrow for both.
  card: { ...layout.row, flexWrap: 'wrap' },
  guide: { ...layout.row, flexGrow: 100, flexShrink: 1, flexBasis: 170, gap: spacing.md },
  fullWidth: { flexBasis: '100%' },
  text: { flex: 1, alignItems: 'flex-start' },
  button: { flexGrow: 1, minWidth: 116 },
});

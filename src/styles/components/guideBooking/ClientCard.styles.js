import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../theme';

export const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { paddingVertical: 0 },
  badges: { ...layout.row, flexWrap: 'wrap', gap: spacing.sm },
});

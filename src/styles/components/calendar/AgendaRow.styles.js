import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const TIME_COLUMN_WIDTH = 64;

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  times: { paddingTop: spacing.card },
  content: { flex: 1 },
});

import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  skeleton: { flex: 1, overflow: 'hidden' },
  summary: { padding: spacing.lg, paddingBottom: 0, gap: spacing.md },
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1 },
});

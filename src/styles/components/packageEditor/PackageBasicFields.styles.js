import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  wideField: { flex: 3 },
  narrowField: { flex: 2 },
});

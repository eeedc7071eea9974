import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  name: { flex: 3 },
  price: { flex: 2, maxWidth: 124 },
  removeButton: { marginTop: spacing.xxs, marginHorizontal: -spacing.sm },
});

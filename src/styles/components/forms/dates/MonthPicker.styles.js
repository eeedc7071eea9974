import { StyleSheet } from 'react-native';

import { colors, radius, sizes, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
  tile: {
    minHeight: sizes.input,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.input,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  pageButtons: { flexDirection: 'row', gap: spacing.sm },
  pageButton: { flex: 1 },
});

import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  picker: { gap: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  tile: {
    flexGrow: 1,
    minHeight: 58,
    justifyContent: 'center',
    padding: spacing.xs,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.button,
  },
  selected: {
    padding: spacing.xs - 1,
    backgroundColor: colors.accentSurface,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  caption: { fontWeight: '600' },
});

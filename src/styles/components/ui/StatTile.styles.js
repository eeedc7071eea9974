import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // The basis is the content's width, so a long amount widens its tile instead of being cut.
  tile: { flexGrow: 1, flexShrink: 1 },
  thirdWidth: { minWidth: '31%' },
  narrow: { paddingHorizontal: spacing.md },
  light: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.md,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  header: {
    flexDirection: 'column-reverse',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.headerControl,
    borderRadius: radius.input,
  },
  strongLabel: { fontWeight: '700' },
});

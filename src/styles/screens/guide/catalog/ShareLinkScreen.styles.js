import { StyleSheet } from 'react-native';

import { colors, layout, radius, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  linkRow: {
    ...layout.row,
    gap: spacing.sm,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.xxs,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.input,
  },
  link: { flex: 1, minWidth: 0, paddingVertical: spacing.sm },
});

import { StyleSheet } from 'react-native';

import { colors, layout, radius, sizes, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  button: {
    ...layout.row,
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  small: {
    minHeight: sizes.touchTarget,
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.input,
  },
  accent: { backgroundColor: colors.accent },
  primary: { backgroundColor: colors.primary },
  approve: { backgroundColor: colors.success },
  danger: { backgroundColor: colors.danger },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.inputBorder },
  destructive: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.inputBorder },
  textOnly: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    gap: 6,
    paddingHorizontal: 0,
  },
  unavailable: { backgroundColor: colors.muted, borderColor: colors.muted },
  label: { flexShrink: 1 },
  underlined: { textDecorationLine: 'underline' },
});

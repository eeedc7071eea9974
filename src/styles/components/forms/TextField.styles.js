import { StyleSheet } from 'react-native';

import { colors, layout, radius, sizes, spacing, typography } from '../../theme';

export const styles = StyleSheet.create({
  box: {
    ...layout.row,
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: spacing.card,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.input,
  },
  // The shadow thickens the border without moving the content.
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  disabled: { backgroundColor: colors.subtle },
  prefix: { maxWidth: '55%', marginRight: -6 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 104,
    maxHeight: 220,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
  large: {
    minHeight: 70,
    fontSize: typography.hero.fontSize,
    fontWeight: typography.hero.fontWeight,
    textAlign: 'center',
  },
  revealButton: { marginRight: -spacing.md },
});

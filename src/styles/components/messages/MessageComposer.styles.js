import { StyleSheet } from 'react-native';

import { colors, radius, sizes, spacing, typography } from '../../theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 10 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input,
    maxHeight: 132,
    paddingHorizontal: spacing.card,
    paddingTop: 13,
    paddingBottom: 13,
    fontSize: typography.body.fontSize,
    color: colors.text,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.input,
  },
  send: { width: sizes.input, height: sizes.input, borderRadius: radius.button },
});

import { StyleSheet } from 'react-native';

import { colors, layout, radius, sizes, spacing } from '../../theme';

export const styles = StyleSheet.create({
  row: { ...layout.row, gap: spacing.md, paddingVertical: spacing.md },
  mark: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
    borderRadius: radius.pill,
  },
  checkedIn: { backgroundColor: colors.success, borderColor: colors.success },
  noShow: { backgroundColor: colors.dangerSurface, borderColor: colors.dangerBorder },
  pending: { backgroundColor: colors.warningSurface, borderColor: colors.warningBorder },
  content: { ...layout.row, flex: 1, flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xs },
  text: { flexGrow: 1, flexBasis: 110, minHeight: sizes.touchTarget, justifyContent: 'center' },
});

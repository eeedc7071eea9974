import { StyleSheet } from 'react-native';

import { colors, layout, radius, sizes, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  week: { ...layout.row, marginHorizontal: -spacing.xxs },
  twoRows: { flexWrap: 'wrap' },
  target: { minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  equalWidth: { flex: 1 },
  quarterWidth: { width: '25%' },
  toggle: {
    width: '90%',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.pill,
  },
  circle: { maxWidth: sizes.touchTarget, aspectRatio: 1 },
  pill: { minHeight: sizes.chip },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});

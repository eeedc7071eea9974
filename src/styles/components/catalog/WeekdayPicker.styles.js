import { StyleSheet } from 'react-native';

import { colors, layout, radius, sizes, spacing } from '../../theme';

export const styles = StyleSheet.create({
  week: { ...layout.row, marginHorizontal: -spacing.xxs },
  target: { flex: 1, minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: '90%',
    maxWidth: sizes.touchTarget,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.pill,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});

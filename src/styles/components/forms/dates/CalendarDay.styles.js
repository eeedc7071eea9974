import { StyleSheet } from 'react-native';

import { colors, radius, sizes } from '../../../theme';

export const styles = StyleSheet.create({
  cell: {
    alignSelf: 'stretch',
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  range: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    left: 0,
    right: 0,
    backgroundColor: colors.muted,
  },
  rangeStart: { left: '50%' },
  rangeEnd: { right: '50%' },
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  today: { borderWidth: 1, borderColor: colors.inputBorder },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  disabledText: { color: colors.textDisabled, fontWeight: '400' },
  dot: {
    position: 'absolute',
    bottom: 4,
    width: 5,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
});

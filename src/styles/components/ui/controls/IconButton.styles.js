import { StyleSheet } from 'react-native';

import { colors, radius, shadows, sizes } from '../../../theme';

export const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.inputBorder },
  accent: { backgroundColor: colors.accent },
  disabledAccent: { backgroundColor: colors.inputBorder },
  header: { backgroundColor: colors.headerControl },
  floating: { backgroundColor: colors.card, ...shadows.raised },
});

import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../theme';

export const styles = StyleSheet.create({
  day: { alignSelf: 'stretch', alignItems: 'center', gap: spacing.xs },
  circle: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  today: { borderWidth: 1.5, borderColor: colors.accentSoft },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  dots: { flexDirection: 'row', height: 5, gap: 3 },
  dot: { width: 5, height: 5, borderRadius: radius.pill, backgroundColor: colors.accentSoft },
});

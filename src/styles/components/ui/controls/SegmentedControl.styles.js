import { StyleSheet } from 'react-native';

import { colors, radius, sizes, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.button, backgroundColor: colors.muted },
  headerTrack: { backgroundColor: colors.headerControl },
  target: { flex: 1, minHeight: sizes.touchTarget, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.button - 3,
  },
  count: { position: 'absolute', top: -spacing.sm, right: spacing.xxs },
  selected: { backgroundColor: colors.card },
});

import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../theme';

export const styles = StyleSheet.create({
  progress: { gap: spacing.xs },
  track: {
    height: 8,
    overflow: 'hidden',
    backgroundColor: colors.muted,
    borderRadius: radius.pill,
  },
  bar: { height: '100%', backgroundColor: colors.successBright },
});

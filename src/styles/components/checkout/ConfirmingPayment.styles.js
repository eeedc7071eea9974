import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../theme';

export const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  circle: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.successBorder,
    borderRadius: radius.pill,
    backgroundColor: colors.successSurface,
  },
  text: { maxWidth: 320, gap: spacing.sm },
  button: { minWidth: 220 },
});

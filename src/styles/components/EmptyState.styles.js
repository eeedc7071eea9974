import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../theme';

export const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  artwork: { marginBottom: spacing.sm, borderRadius: radius.pill },
  iconCircle: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.muted,
  },
  message: { maxWidth: 310 },
  action: { minWidth: 220, gap: spacing.sm, marginTop: spacing.md },
});

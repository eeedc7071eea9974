import { StyleSheet } from 'react-native';

import { badgeColors, colors, radius, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  shortContainer: { paddingVertical: spacing.sm },
  artwork: { marginBottom: spacing.sm, borderRadius: radius.pill },
  cover: { width: 180, height: 180 },
  compactCover: { width: 112, height: 112 },
  shortArtwork: { width: 88, height: 88, marginBottom: spacing.xs },
  iconCircle: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.muted,
  },
  successCircle: { backgroundColor: badgeColors.success.background },
  message: { maxWidth: 310 },
  action: { minWidth: 220, gap: spacing.sm, marginTop: spacing.md },
});

import { StyleSheet } from 'react-native';

import { colors, radius, shadows, spacing } from '../../theme';

/** The strip at the bottom of the map that keeps the provider's attribution visible. */
export const ATTRIBUTION_HEIGHT = spacing.xxl;

export const styles = StyleSheet.create({
  container: { flex: 1, borderTopWidth: 1, borderTopColor: colors.border },
  map: { flex: 1, zIndex: 0, backgroundColor: colors.muted },
  searchButton: {
    ...shadows.floating,
    position: 'absolute',
    top: spacing.md,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
  },
  bottom: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: ATTRIBUTION_HEIGHT,
    gap: spacing.sm,
  },
});

import { StyleSheet } from 'react-native';

import { colors, radius, shadows, spacing } from '../../theme';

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
  // The offset keeps the map provider's attribution visible.
  bottom: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.xxl,
    gap: spacing.sm,
  },
  card: { borderColor: colors.inputBorder },
});

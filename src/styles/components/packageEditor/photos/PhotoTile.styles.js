import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.input,
    backgroundColor: colors.muted,
  },
  image: { flex: 1, pointerEvents: 'none' },
  coverBadge: { position: 'absolute', left: spacing.xs, bottom: spacing.xs },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  uploading: { backgroundColor: colors.scrim },
  failed: { backgroundColor: colors.dangerScrim },
  track: {
    width: '70%',
    height: 4,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.placeholder,
  },
  progress: { height: '100%', backgroundColor: colors.white },
});

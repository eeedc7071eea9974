import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../theme';

export const styles = StyleSheet.create({
  frame: {
    height: 220,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.card,
    backgroundColor: colors.subtle,
  },
  map: { flex: 1 },
  prompt: { position: 'absolute', top: spacing.sm, left: spacing.sm, pointerEvents: 'none' },
});

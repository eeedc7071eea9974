import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.textDisabled,
    borderRadius: radius.input,
  },
  square: { aspectRatio: 1 },
  wide: { minHeight: 84 },
});

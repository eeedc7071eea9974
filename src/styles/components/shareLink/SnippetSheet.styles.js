import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../theme';

export const styles = StyleSheet.create({
  preview: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: radius.card,
  },
  previewButton: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.card,
    borderRadius: radius.button,
    backgroundColor: colors.accent,
  },
});

import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../theme';

export const styles = StyleSheet.create({
  note: {
    gap: spacing.xxs,
    padding: spacing.md,
    borderRadius: radius.input,
    backgroundColor: colors.subtle,
  },
});

import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../theme';

export const styles = StyleSheet.create({
  list: {
    paddingHorizontal: spacing.md,
    backgroundColor: colors.subtle,
    borderRadius: radius.input,
  },
  row: { paddingVertical: spacing.sm },
});

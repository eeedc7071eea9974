import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  todayButton: {
    left: spacing.lg,
    right: 'auto',
    bottom: spacing.xl,
    paddingHorizontal: spacing.md,
  },
});

import { StyleSheet } from 'react-native';

import { radius, spacing } from '../../theme';

export const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.sm,
  },
  circle: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radius.pill,
  },
});

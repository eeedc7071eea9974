import { StyleSheet } from 'react-native';

import { radius, shadows, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: 20,
    paddingHorizontal: 20,
    borderRadius: radius.pill,
    ...shadows.floating,
  },
});

import { StyleSheet } from 'react-native';

import { layout, radius, spacing } from '../../theme';

export const styles = StyleSheet.create({
  badge: {
    ...layout.row,
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radius.input,
  },
  label: { flexShrink: 1 },
});

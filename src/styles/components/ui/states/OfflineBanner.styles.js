import { StyleSheet } from 'react-native';

import { colors, layout, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  banner: {
    ...layout.row,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.offline,
  },
  message: { flex: 1, fontWeight: '600' },
});

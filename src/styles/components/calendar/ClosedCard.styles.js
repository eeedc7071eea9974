import { StyleSheet } from 'react-native';

import { colors, layout, radius, sizes, spacing } from '../../theme';

export const styles = StyleSheet.create({
  card: {
    ...layout.row,
    minHeight: sizes.button,
    gap: spacing.sm,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.md,
    backgroundColor: colors.subtle,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: radius.card,
  },
  text: { flex: 1 },
  badge: { alignItems: 'flex-start', marginTop: spacing.xs },
});

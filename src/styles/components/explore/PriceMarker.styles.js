import { StyleSheet } from 'react-native';

import { colors, layout, radius, shadows, spacing } from '../../theme';

export const styles = StyleSheet.create({
  marker: {
    ...layout.row,
    ...shadows.raised,
    gap: spacing.xs,
    margin: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 6,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
});

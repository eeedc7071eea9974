import { StyleSheet } from 'react-native';

import { colors, layout, radius, spacing } from '../../theme';

export const styles = StyleSheet.create({
  card: {
    ...layout.row,
    gap: spacing.card,
    borderColor: colors.successBorder,
    backgroundColor: colors.successSurface,
  },
  circle: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.success,
  },
  text: { flex: 1, gap: spacing.xxs },
});

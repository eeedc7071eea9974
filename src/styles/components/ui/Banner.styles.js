import { StyleSheet } from 'react-native';

import { colors, layout, radius, spacing } from '../../theme';

export const styles = StyleSheet.create({
  banner: {
    ...layout.row,
    gap: spacing.md,
    padding: spacing.card,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  info: { backgroundColor: colors.infoSurface, borderColor: colors.infoBorder },
  success: { backgroundColor: colors.successSurface, borderColor: colors.successBorder },
  warning: { backgroundColor: colors.warningSurface, borderColor: colors.warningBorder },
  error: { backgroundColor: colors.dangerSurface, borderColor: colors.dangerBorder },
  text: { flex: 1 },
  action: { maxWidth: '35%' },
});

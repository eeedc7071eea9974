import { StyleSheet } from 'react-native';

import { colors, layout, radius, spacing } from '../../theme';

export const styles = StyleSheet.create({
  header: { marginTop: spacing.md },
  progress: { ...layout.row, gap: spacing.xs, marginTop: spacing.sm, marginBottom: spacing.xs },
  segment: { flex: 1, height: 6, borderRadius: radius.pill, backgroundColor: colors.muted },
  doneSegment: { backgroundColor: colors.successBright },
  marker: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
    borderRadius: radius.pill,
  },
  doneMarker: { borderColor: colors.success, backgroundColor: colors.success },
});

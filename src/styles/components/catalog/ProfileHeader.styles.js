import { StyleSheet } from 'react-native';

import { colors, layout, spacing } from '../../theme';

export const styles = StyleSheet.create({
  header: { ...layout.row, gap: spacing.md, paddingBottom: spacing.xs },
  avatar: { borderWidth: 2, borderColor: colors.onHeader },
  details: { flex: 1, gap: spacing.xxs },
  area: { ...layout.row, gap: spacing.xs },
  areaName: { flexShrink: 1 },
  standing: { ...layout.row, flexWrap: 'wrap', columnGap: spacing.md },
});

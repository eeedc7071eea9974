import { StyleSheet } from 'react-native';

import { colors, layout, spacing } from '../../theme';

export const styles = StyleSheet.create({
  identity: { ...layout.row, gap: spacing.md },
  // The border keeps a green avatar distinct from the header.
  avatar: { borderWidth: 2, borderColor: colors.headerControl },
  details: { flex: 1, gap: spacing.xxs },
  area: { ...layout.row, gap: spacing.xs },
  areaName: { flex: 1 },
});

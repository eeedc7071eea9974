import { StyleSheet } from 'react-native';

import { colors, layout, spacing } from '../../theme';

export const styles = StyleSheet.create({
  hero: { gap: spacing.card },
  identity: { ...layout.row, gap: spacing.md },
  // The ring keeps a green avatar distinct from the header.
  avatar: { borderWidth: 2, borderColor: colors.headerControl },
  names: { flexShrink: 1 },
  area: { ...layout.row, gap: spacing.xs },
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../theme';

export const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 2.1 },
  badge: { position: 'absolute', top: spacing.md, left: spacing.md },
  body: { paddingHorizontal: spacing.card, paddingVertical: spacing.md, gap: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  title: { flex: 1 },
  rating: { marginTop: spacing.xxs },
  footer: { ...layout.row, flexWrap: 'wrap', columnGap: spacing.md },
  price: { flexShrink: 1 },
  location: { ...layout.row, flexGrow: 1, flexBasis: 96, gap: spacing.xs },
});

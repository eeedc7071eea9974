import { StyleSheet } from 'react-native';

import { layout, radius, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  surface: { ...layout.row, padding: 0, gap: 0 },
  wrapped: { flexWrap: 'wrap' },
  content: { ...layout.row, flex: 1, gap: spacing.md },
  padded: { padding: spacing.card },
  thumbnail: { borderRadius: radius.input },
  text: { flex: 1, gap: spacing.xxs },
  details: { ...layout.row, flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xxs },
  action: { paddingRight: spacing.card },
  actionBelow: { width: '100%', padding: spacing.card, paddingTop: 0 },
});

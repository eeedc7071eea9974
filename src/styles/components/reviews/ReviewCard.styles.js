import { StyleSheet } from 'react-native';

import { colors, layout, radius, spacing } from '../../theme';

export const styles = StyleSheet.create({
  row: { ...layout.row, gap: spacing.md },
  author: { flex: 1 },
  trip: { flex: 1 },
  reportButton: { margin: -spacing.md },
  reply: {
    padding: spacing.md,
    gap: spacing.xxs,
    backgroundColor: colors.subtle,
    borderRadius: radius.input,
  },
  replyButton: { alignSelf: 'flex-start', marginTop: spacing.xs },
});

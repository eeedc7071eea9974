import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../theme';

export const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  unreadCard: { borderColor: colors.accentSoft },
  text: { flex: 1, gap: spacing.xs },
  titleRow: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
  unreadDot: {
    width: 10,
    height: 10,
    marginTop: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
});

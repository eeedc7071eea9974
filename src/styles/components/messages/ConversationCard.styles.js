import { StyleSheet } from 'react-native';

import { colors, layout, spacing } from '../../theme';

export const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  unreadCard: { borderColor: colors.accentSoft },
  text: { flex: 1, gap: spacing.xxs },
  row: { ...layout.row, gap: spacing.sm },
  fill: { flex: 1 },
});

import { StyleSheet } from 'react-native';

import { colors, layout, spacing } from '../../theme';

export const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  identity: { ...layout.row, gap: spacing.md, padding: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
  ratingRow: { ...layout.row, flexWrap: 'wrap', columnGap: spacing.sm },
  ask: { flex: 1, justifyContent: 'flex-start' },
  links: {
    ...layout.row,
    paddingLeft: spacing.card,
    paddingRight: spacing.xxs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});

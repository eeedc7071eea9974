import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../theme';

export const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  padded: { padding: spacing.card, gap: spacing.sm },
  list: { paddingHorizontal: spacing.card, paddingVertical: spacing.xxs },
  flush: { overflow: 'hidden' },
  inset: { padding: spacing.card, gap: spacing.sm, backgroundColor: colors.page },
});

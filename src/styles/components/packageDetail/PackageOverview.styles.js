import { StyleSheet } from 'react-native';

import { colors, layout, radius, sizes, spacing } from '../../theme';

export const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  meta: { ...layout.row, flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xxs },
  // The margin gives the link a full touch target without making the line taller.
  reviewsLink: { minHeight: sizes.touchTarget, justifyContent: 'center', marginVertical: -13 },
  underlined: { textDecorationLine: 'underline' },
  detail: { flexShrink: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  fact: {
    ...layout.row,
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    gap: 6,
    minHeight: 42,
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
});

import { StyleSheet } from 'react-native';

import { colors, layout, radius, sizes, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pill: {
    ...layout.row,
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.card,
    borderRadius: radius.pill,
  },
  unselected: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  selected: { backgroundColor: colors.primary, borderWidth: 1, borderColor: colors.primary },
  header: { backgroundColor: colors.headerControl, paddingHorizontal: spacing.md },
  headerSelected: { backgroundColor: colors.white, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});

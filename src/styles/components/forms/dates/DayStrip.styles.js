import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    maxWidth: 72,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 6,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.button,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  dayNumber: { lineHeight: 20 },
});

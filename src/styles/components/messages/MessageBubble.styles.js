import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../theme';

export const styles = StyleSheet.create({
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: spacing.card,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
  received: {
    alignSelf: 'flex-start',
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  own: { alignSelf: 'flex-end', backgroundColor: colors.primary },
  unsent: { alignSelf: 'flex-end', backgroundColor: colors.textSecondary },
});

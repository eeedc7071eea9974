import { StyleSheet } from 'react-native';

import { colors, layout, spacing } from '../../theme';

export const styles = StyleSheet.create({
  cover: { width: '100%', height: 120 },
  shortCover: { width: '100%', height: 48 },
  content: {
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  avatar: { marginTop: -34, marginBottom: spacing.xxs, borderWidth: 3, borderColor: colors.card },
  details: { ...layout.row, flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.sm },
  qrCode: { padding: spacing.md },
});

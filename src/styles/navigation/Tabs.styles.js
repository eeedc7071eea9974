import { StyleSheet } from 'react-native';

import { colors, typography } from '../theme';

export const TAB_BAR_HEIGHT = 56;

export const styles = StyleSheet.create({
  label: typography.tabLabel,
  badge: {
    backgroundColor: colors.accent,
    color: colors.primary,
    fontSize: typography.captionStrong.fontSize,
    fontWeight: typography.captionStrong.fontWeight,
  },
});

import { StyleSheet } from 'react-native';

import { colors, layout, spacing, typography } from '../../theme';

export const styles = StyleSheet.create({
  logo: { ...layout.row, gap: spacing.sm },
  wordmark: { ...typography.title, color: colors.white },
  accent: { color: colors.accent },
});

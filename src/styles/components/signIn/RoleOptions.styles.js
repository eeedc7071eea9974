import { StyleSheet } from 'react-native';

import { colors, layout, spacing } from '../../theme';

export const styles = StyleSheet.create({
  options: { gap: spacing.md },
  option: { ...layout.row, gap: spacing.md, paddingVertical: spacing.lg },
  selected: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  text: { flex: 1, gap: spacing.xxs },
});

import { StyleSheet } from 'react-native';

import { colors, layout, spacing } from '../../theme';

export const styles = StyleSheet.create({
  identity: { ...layout.row, gap: spacing.md, paddingBottom: spacing.xs },
  avatar: { borderWidth: 2, borderColor: colors.onHeader },
  text: { flex: 1 },
});

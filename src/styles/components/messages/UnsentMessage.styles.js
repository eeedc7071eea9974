import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../theme';

export const styles = StyleSheet.create({
  message: { alignItems: 'flex-end', gap: spacing.xs },
  actions: { ...layout.row, gap: spacing.lg },
});

import { StyleSheet } from 'react-native';

import { layout, sizes, spacing } from '../../theme';

export const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  monthButton: { ...layout.row, maxWidth: '100%', minHeight: sizes.touchTarget, gap: spacing.xs },
  month: { flexShrink: 1 },
});

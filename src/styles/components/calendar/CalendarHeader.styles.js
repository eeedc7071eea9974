import { StyleSheet } from 'react-native';

import { layout, sizes, spacing } from '../../theme';

export const styles = StyleSheet.create({
  day: { gap: spacing.sm, paddingBottom: spacing.xs },
  month: { gap: spacing.sm, paddingBottom: spacing.md },
  monthButton: { ...layout.row, maxWidth: '100%', minHeight: sizes.touchTarget, gap: spacing.xs },
  monthName: { flexShrink: 1 },
});

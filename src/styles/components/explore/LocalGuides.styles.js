import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../theme';

export const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  card: { ...layout.row, maxWidth: 220, padding: spacing.sm, paddingRight: spacing.card },
  text: { flexShrink: 1, gap: spacing.xxs },
});

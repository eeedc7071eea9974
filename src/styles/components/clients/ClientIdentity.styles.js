import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../theme';

export const styles = StyleSheet.create({
  identity: { ...layout.row, gap: spacing.card },
  text: { flex: 1 },
  actions: { ...layout.row, gap: spacing.sm },
  action: { flex: 1 },
});

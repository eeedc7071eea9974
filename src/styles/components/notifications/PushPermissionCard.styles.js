import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  card: { gap: spacing.md },
  explanation: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});

import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  cover: { width: '100%', height: 148 },
  details: { paddingHorizontal: spacing.card },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.card },
  action: { flexGrow: 1 },
});

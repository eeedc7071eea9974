import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../theme';

export const styles = StyleSheet.create({
  content: { ...layout.content, paddingBottom: layout.floatingButtonClearance },
  section: { gap: spacing.md },
  emptyState: { flexGrow: 0 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  action: { flexGrow: 1 },
});

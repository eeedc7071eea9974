import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../theme';

export const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  actions: { ...layout.row, flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});

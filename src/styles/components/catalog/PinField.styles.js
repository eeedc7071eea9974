import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../theme';

export const styles = StyleSheet.create({
  actions: { ...layout.row, flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xxs },
  action: { flexGrow: 1 },
});

import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../theme';

export const styles = StyleSheet.create({
  card: { ...layout.row, gap: spacing.sm },
  endorser: { flex: 1 },
});

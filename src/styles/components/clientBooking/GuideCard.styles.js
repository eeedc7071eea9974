import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../theme';

export const styles = StyleSheet.create({
  header: { ...layout.row, gap: spacing.sm },
  message: { marginTop: spacing.sm },
  guide: { flex: 1, paddingVertical: 0 },
});

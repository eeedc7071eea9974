import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  field: { gap: spacing.xs, paddingVertical: spacing.xs },
  stars: { flexDirection: 'row', justifyContent: 'center' },
  star: { padding: 6 },
});

import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.xs },
});

import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  row: { gap: spacing.sm },
  day: { marginBottom: spacing.xs },
});

import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  actions: { gap: spacing.sm, marginTop: spacing.xs },
});

import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  status: { alignItems: 'flex-start', gap: spacing.sm },
});

import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  headline: { alignItems: 'flex-start', gap: spacing.xs },
});

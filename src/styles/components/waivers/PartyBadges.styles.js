import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  badges: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  badge: { maxWidth: '100%' },
});

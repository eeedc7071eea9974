import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  list: { gap: 0 },
  noTrips: { padding: spacing.xl },
});

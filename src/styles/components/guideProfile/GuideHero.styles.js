import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  hero: { gap: spacing.card },
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

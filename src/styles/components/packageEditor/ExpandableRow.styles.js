import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingBottom: spacing.card },
});

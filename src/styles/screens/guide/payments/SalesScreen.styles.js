import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  // The rows join into one card.
  list: { gap: 0 },
  summary: { gap: spacing.md, paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.md },
});

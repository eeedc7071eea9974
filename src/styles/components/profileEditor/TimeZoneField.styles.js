import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  // A constant height keeps the sheet still while the matches change.
  results: { minHeight: 212 },
  prompt: { paddingVertical: spacing.sm },
});

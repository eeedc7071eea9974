import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  cover: { height: 120 },
  coverRow: { paddingHorizontal: spacing.card },
});

import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  heading: { marginTop: spacing.lg, marginBottom: spacing.sm },
});

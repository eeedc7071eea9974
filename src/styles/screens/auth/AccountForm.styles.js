import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

/** Shared by the sign-in and account forms. */
export const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.xl },
});

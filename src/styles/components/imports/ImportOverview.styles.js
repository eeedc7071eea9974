import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  overview: { gap: spacing.md },
  emailCard: { marginTop: spacing.md },
});

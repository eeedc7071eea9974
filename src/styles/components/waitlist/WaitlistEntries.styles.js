import { StyleSheet } from 'react-native';

import { radius, spacing } from '../../theme';

export const styles = StyleSheet.create({
  section: { gap: spacing.md },
  cover: { width: 56, height: 56, borderRadius: radius.input },
  book: { marginBottom: spacing.md },
});

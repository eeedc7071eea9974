import { StyleSheet } from 'react-native';

import { radius, spacing } from '../../theme';

export const styles = StyleSheet.create({
  heading: { marginTop: spacing.lg, marginBottom: spacing.sm },
  cover: { width: 48, height: 48, borderRadius: radius.input },
  badge: { maxWidth: '45%' },
});

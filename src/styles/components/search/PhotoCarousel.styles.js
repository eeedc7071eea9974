import { StyleSheet } from 'react-native';

import { radius, spacing } from '../../theme';

export const styles = StyleSheet.create({
  counter: { position: 'absolute', right: spacing.lg, bottom: radius.sheet + spacing.md },
});

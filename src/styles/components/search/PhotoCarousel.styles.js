import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../theme';

export const styles = StyleSheet.create({
  uncropped: { backgroundColor: colors.black },
  counter: { position: 'absolute', right: spacing.lg, bottom: radius.sheet + spacing.md },
});

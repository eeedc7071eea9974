import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  code: { letterSpacing: spacing.md, fontVariant: ['tabular-nums'] },
});

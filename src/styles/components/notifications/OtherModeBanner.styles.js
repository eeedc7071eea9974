import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  banner: { marginTop: spacing.md, marginHorizontal: spacing.lg },
});

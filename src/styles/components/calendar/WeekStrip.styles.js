import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  strip: { flex: 0, flexBasis: 'auto', marginHorizontal: -spacing.lg },
  week: { marginTop: 0, marginBottom: 0, paddingLeft: spacing.xs, paddingRight: spacing.xs },
});

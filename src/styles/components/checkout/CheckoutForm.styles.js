import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  guideName: { flexGrow: 1, flexShrink: 1 },
  changeButton: { marginVertical: -spacing.card },
});

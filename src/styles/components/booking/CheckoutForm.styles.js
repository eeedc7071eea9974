import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  guideName: { flex: 1 },
  changeButton: { marginVertical: -spacing.card },
});

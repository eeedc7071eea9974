import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.md, marginLeft: -spacing.sm },
});

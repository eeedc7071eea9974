import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  // The 44-point target must not make the row taller.
  action: { marginVertical: -spacing.md },
});

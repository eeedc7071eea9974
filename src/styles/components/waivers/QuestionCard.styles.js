import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../theme';

export const styles = StyleSheet.create({
  header: {
    ...layout.row,
    justifyContent: 'space-between',
    marginVertical: -spacing.sm,
    marginRight: -spacing.sm,
  },
  choices: { minHeight: 72 },
  switchRow: { marginVertical: -spacing.sm },
});

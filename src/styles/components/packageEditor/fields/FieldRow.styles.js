import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.md },
  wideField: { flexGrow: 3, flexBasis: 110 },
  narrowField: { flexGrow: 1, flexBasis: 108 },
});

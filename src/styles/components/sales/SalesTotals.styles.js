import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  currencies: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

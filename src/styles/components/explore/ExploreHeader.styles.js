import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  shortHeader: { gap: spacing.xs, paddingBottom: spacing.sm },
  searchField: { alignSelf: 'stretch' },
});

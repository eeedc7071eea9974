import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../theme';

export const styles = StyleSheet.create({
  ratingRow: { ...layout.row, flexWrap: 'wrap', columnGap: spacing.md },
});

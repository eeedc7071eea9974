import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../theme';

export const styles = StyleSheet.create({
  headline: { alignItems: 'flex-start', gap: spacing.xs },
  status: { ...layout.row, flexWrap: 'wrap', columnGap: spacing.sm },
});

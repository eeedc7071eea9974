import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../theme';

export const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  presets: { ...layout.row, flexWrap: 'wrap', columnGap: spacing.sm },
});

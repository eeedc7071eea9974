import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  presets: { ...layout.row, flexWrap: 'wrap', columnGap: spacing.sm },
});

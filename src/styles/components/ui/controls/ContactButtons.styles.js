import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  buttons: { ...layout.row, gap: spacing.sm },
});

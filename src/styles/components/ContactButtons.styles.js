import { StyleSheet } from 'react-native';

import { spacing } from '../theme';

export const styles = StyleSheet.create({
  buttons: { ...layout.row, gap: spacing.sm },
});

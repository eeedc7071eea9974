import { StyleSheet } from 'react-native';

import { spacing } from '../theme';

export const styles = StyleSheet.create({
  rating: { ...layout.row, gap: spacing.xs },
});

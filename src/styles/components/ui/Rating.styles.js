import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../theme';

export const styles = StyleSheet.create({
  rating: { ...layout.row, gap: spacing.xs },
});

import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../theme';

export const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.black },
  closeButton: { position: 'absolute', left: spacing.lg },
});

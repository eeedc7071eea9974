import { StyleSheet } from 'react-native';

import { layout, sizes, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.card, gap: spacing.sm },
  titleRow: { ...layout.row, minHeight: sizes.touchTarget, gap: spacing.sm },
  backButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -9,
  },
  title: { flex: 1, alignItems: 'flex-start' },
  text: { alignSelf: 'stretch' },
});

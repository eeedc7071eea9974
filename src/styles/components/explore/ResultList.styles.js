import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  content: { paddingTop: spacing.xxs },
  header: { gap: spacing.md },
  skeletonBanner: { paddingHorizontal: spacing.lg, paddingTop: spacing.xxs, paddingBottom: 10 },
});

import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  content: { ...layout.content },
  spinner: { paddingVertical: spacing.lg },
});

import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scroller: { marginHorizontal: -spacing.lg },
  scrollerContent: { paddingHorizontal: spacing.lg },
});

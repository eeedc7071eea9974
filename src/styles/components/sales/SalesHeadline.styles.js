import { StyleSheet } from 'react-native';

import { colors, radius, spacing, typography } from '../../theme';

export const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  amountSkeleton: {
    width: '55%',
    height: typography.display.lineHeight,
    marginTop: typography.label.lineHeight,
    backgroundColor: colors.headerControl,
    borderRadius: radius.input,
  },
});

import { StyleSheet } from 'react-native';

import { colors, radius, typography } from '../../theme';

export const styles = StyleSheet.create({
  range: { alignSelf: 'flex-start' },
  amountSkeleton: {
    width: '55%',
    height: typography.display.lineHeight,
    marginTop: typography.label.lineHeight,
    backgroundColor: colors.headerControl,
    borderRadius: radius.input,
  },
});

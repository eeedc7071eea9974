import { StyleSheet } from 'react-native';

import { colors, radius, sizes } from '../../theme';

export const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { width: '16.66%', padding: 3 },
  tile: {
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.input,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
});

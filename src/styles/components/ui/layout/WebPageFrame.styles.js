import { StyleSheet } from 'react-native';

import { colors } from '../../../theme';

export const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.card },
  loading: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.page,
  },
});

import { StyleSheet } from 'react-native';

import { radius } from '../../theme';

export const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
  },
});

import { StyleSheet } from 'react-native';

import { radius } from '../../theme';

export const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
  },
  photo: { position: 'absolute', width: '100%', height: '100%' },
});

import { StyleSheet } from 'react-native';

import { radius } from '../../theme';

export const styles = StyleSheet.create({
  cover: { width: '100%', height: 148, borderRadius: radius.input },
});

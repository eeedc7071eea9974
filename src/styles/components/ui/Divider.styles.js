import { StyleSheet } from 'react-native';

import { colors } from '../../theme';

export const styles = StyleSheet.create({
  divider: { height: 1, backgroundColor: colors.divider },
});

import { StyleSheet } from 'react-native';

import { colors } from '../../../theme';

export const styles = StyleSheet.create({
  block: { overflow: 'hidden', backgroundColor: colors.muted },
  shimmer: { flex: 1 },
});

import { StyleSheet } from 'react-native';

import { colors, radius } from '../../theme';

export const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { height: 6, minWidth: 6, borderRadius: radius.pill },
  confirmed: { backgroundColor: colors.successBright },
  held: { backgroundColor: colors.warningBright },
  free: { backgroundColor: colors.muted },
});

import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../theme';

export const styles = StyleSheet.create({
  // A drag that starts on the map scrolls the screen.
  mapFrame: { pointerEvents: 'none' },
  map: { height: 140, backgroundColor: colors.muted },
  row: { paddingHorizontal: spacing.card },
});

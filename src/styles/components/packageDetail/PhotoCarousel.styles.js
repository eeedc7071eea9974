import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../theme';

export const styles = StyleSheet.create({
  // Swipes and taps belong to the carousel, not to the image.
  photo: { pointerEvents: 'none' },
  uncropped: { backgroundColor: colors.black },
  counter: { position: 'absolute', right: spacing.lg, bottom: radius.sheet + spacing.md },
});

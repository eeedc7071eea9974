import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  // The form below starts on the faded edge.
  hero: { flexGrow: 1, minHeight: 150, marginBottom: -spacing.xl },
  image: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  fade: { position: 'absolute', right: 0, bottom: -1, left: 0, height: '30%' },
});

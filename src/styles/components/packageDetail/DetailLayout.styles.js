import { StyleSheet } from 'react-native';

import { colors, layout, radius, spacing } from '../../theme';

export const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: colors.card },
  scrollContent: { flexGrow: 1 },
  sheet: {
    ...layout.content,
    paddingTop: 20,
    marginTop: -radius.sheet,
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  overlay: { position: 'absolute', top: 0, left: 0, right: 0 },
  backButton: { position: 'absolute', left: spacing.lg },
  shareButton: { position: 'absolute', right: spacing.lg },
});

import { StyleSheet } from 'react-native';

import { colors, layout, sizes, spacing } from '../../theme';

export const styles = StyleSheet.create({
  screen: { backgroundColor: colors.primary },
  content: { padding: 0, gap: 0 },
  form: { gap: spacing.md, paddingHorizontal: spacing.lg + spacing.xs },
  input: { minHeight: sizes.button },
  links: { ...layout.row, flexWrap: 'wrap', justifyContent: 'space-between' },
  browseButton: { flexDirection: 'row-reverse' },
  supportButton: { position: 'absolute', right: spacing.lg },
  closeButton: { position: 'absolute', left: spacing.lg },
});

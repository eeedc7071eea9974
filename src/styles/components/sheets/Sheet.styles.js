import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../theme';

export const styles = StyleSheet.create({
  screens: { flex: 1 },
  backdrop: { backgroundColor: colors.primary },
  background: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: 10,
    marginBottom: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.inputBorder,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  header: { flexDirection: 'row' },
  titles: { flex: 1, paddingTop: spacing.sm },
  closeButton: { marginRight: -spacing.md },
});

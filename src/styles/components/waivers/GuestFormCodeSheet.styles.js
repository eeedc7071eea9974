import { StyleSheet } from 'react-native';

import { colors, layout, spacing } from '../../theme';

export const styles = StyleSheet.create({
  parties: { ...layout.row, flexWrap: 'wrap', columnGap: spacing.sm },
  code: { alignSelf: 'center', padding: spacing.md, backgroundColor: colors.white },
  badge: { alignSelf: 'center' },
});

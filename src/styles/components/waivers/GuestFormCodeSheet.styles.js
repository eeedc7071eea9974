import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../theme';

export const styles = StyleSheet.create({
  code: { alignSelf: 'center', padding: spacing.md, backgroundColor: colors.white },
  badge: { alignSelf: 'center' },
});

import { StyleSheet } from 'react-native';

import { layout, radius, spacing } from '../../theme';

export const styles = StyleSheet.create({
  card: { width: '82%', minWidth: 260, gap: spacing.sm },
  ownCard: { alignSelf: 'flex-end' },
  trip: { ...layout.row, gap: 10 },
  cover: { width: 48, height: 48, borderRadius: radius.input },
  text: { flex: 1 },
  amounts: { ...layout.row, flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.sm },
});

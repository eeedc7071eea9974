import { StyleSheet } from 'react-native';

import { layout, sizes, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  header: { ...layout.row, marginBottom: spacing.sm },
  month: {
    ...layout.row,
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    gap: spacing.xs,
  },
  monthName: { flexShrink: 1 },
  weekdays: { flexDirection: 'row', paddingVertical: spacing.xs },
  weekday: { flex: 1, fontWeight: '700' },
  // The height fits six weeks, so the month buttons stay in position between months.
  calendar: {
    minHeight: 6 * sizes.touchTarget + spacing.xl,
    marginHorizontal: -10,
    paddingLeft: 0,
    paddingRight: 0,
  },
});

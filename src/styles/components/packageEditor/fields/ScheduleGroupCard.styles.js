import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  header: {
    ...layout.row,
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginVertical: -spacing.sm,
  },
  title: { paddingVertical: spacing.sm },
  season: { ...layout.row, flexWrap: 'wrap', gap: spacing.sm },
  seasonDate: { flexGrow: 1, flexBasis: 140 },
  yearlySwitch: { width: '100%' },
  times: { ...layout.row, flexWrap: 'wrap', columnGap: spacing.sm },
  removeButton: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});

import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../theme';

export const CHART_HEIGHT = 100;

export const styles = StyleSheet.create({
  titleRow: {
    ...layout.row,
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  // With box-only, a touch's position is relative to the plot and not to the bar under it.
  plot: { height: CHART_HEIGHT, pointerEvents: 'box-only' },
  axis: { ...layout.row, justifyContent: 'space-between' },
});

import Svg, { Rect } from 'react-native-svg';

import { colors } from '../../styles/theme';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_WIDTH = 44;
const MAX_CORNER_RADIUS = 5;
const BAR_WIDTH_RATIO = 0.76;

function getBarColor(amountCents, isSelected) {
  if (amountCents < 0) return isSelected ? colors.danger : colors.dangerBorder;
  if (amountCents === 0) return isSelected ? colors.placeholder : colors.muted;
  return isSelected ? colors.accent : colors.accentSoft;
}

/** One bar for each of `amounts`, in equal columns. A negative amount hangs below the baseline. */
export default function SalesBars({ amounts, selectedIndex, width, height }) {
  const maxAmount = Math.max(0, ...amounts);
  const minAmount = Math.min(0, ...amounts);
  // The margin keeps a bar of the minimum height inside the picture on both sides of the baseline.
  const scale = (height - 2 * MIN_BAR_HEIGHT) / (maxAmount - minAmount || 1);
  const baselineY = height - MIN_BAR_HEIGHT + minAmount * scale;
  const columnWidth = width / amounts.length;
  const barWidth = Math.min(columnWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);

  return (
    <Svg aria-hidden width={width} height={height}>
      {amounts.map((amountCents, index) => {
        const barHeight = Math.max(Math.abs(amountCents) * scale, MIN_BAR_HEIGHT);
        return (
          <Rect
            key={index}
            x={index * columnWidth + (columnWidth - barWidth) / 2}
            y={amountCents < 0 ? baselineY : baselineY - barHeight}
            width={barWidth}
            height={barHeight}
            rx={Math.min(MAX_CORNER_RADIUS, barWidth / 3, barHeight / 2)}
            fill={getBarColor(amountCents, index === selectedIndex)}
          />
        );
      })}
    </Svg>
  );
}

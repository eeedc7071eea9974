import { useState } from 'react';
import { View } from 'react-native';

import { styles } from '../../styles/components/ui/StatTile.styles';
import Card from './Card';
import StatTile from './StatTile';
import SummaryRow from './SummaryRow';

// Each layout is tried when the one before it wraps.
const NEXT_LAYOUTS = { equalTiles: 'unequalTiles', unequalTiles: 'lines' };

function FittedTiles({ tiles }) {
  const [layoutName, setLayoutName] = useState('equalTiles');

  if (layoutName === 'lines') {
    return (
      <Card>
        {tiles.map((tile) => (
          <SummaryRow key={tile.label} isStrong {...tile} />
        ))}
      </Card>
    );
  }

  function detectWrap({ nativeEvent }) {
    if (nativeEvent.layout.y > 0) setLayoutName(NEXT_LAYOUTS[layoutName]);
  }

  return (
    <View key={layoutName} style={styles.row}>
      {tiles.map((tile) => (
        <StatTile
          key={tile.label}
          isThirdWidth={layoutName === 'equalTiles'}
          onLayout={detectWrap}
          {...tile}
        />
      ))}
    </View>
  );
}

/**
 * `tiles` (`{ label, value }`) side by side, or as the lines of one card when they are too wide for
 * that, as five-figure amounts or large text make them.
 */
export default function StatTileRow({ tiles }) {
  // New values are measured again.
  return <FittedTiles key={tiles.map(({ value }) => value).join()} tiles={tiles} />;
}

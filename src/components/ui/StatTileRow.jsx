import { useState } from 'react';
import { View } from 'react-native';

import { styles } from '../../styles/components/ui/StatTile.styles';
import Card from './Card';
import StatTile from './StatTile';
import SummaryRow from './SummaryRow';

function FittedTiles({ tiles }) {
  const [isWrapped, setIsWrapped] = useState(false);

  if (isWrapped) {
    return (
      <Card>
        {tiles.map((tile) => (
          <SummaryRow key={tile.label} isStrong {...tile} />
        ))}
      </Card>
    );
  }

  function detectWrap({ nativeEvent }) {
    if (nativeEvent.layout.y > 0) setIsWrapped(true);
  }

  return (
    <View style={styles.row}>
      {tiles.map((tile) => (
        <StatTile key={tile.label} onLayout={detectWrap} {...tile} />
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

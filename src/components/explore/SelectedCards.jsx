import { useWindowDimensions } from 'react-native';

import { styles } from '../../styles/components/explore/SelectedCards.styles';
import { spacing } from '../../styles/theme';
import CompactPackageCard from './CompactPackageCard';
import ScrollRow from '../ui/lists/ScrollRow';

/** The packages of the map's selected marker. Props: `cards`, `onPress(card)`, `onScrollEnd`. */
export default function SelectedCards({ cards, onPress, onScrollEnd }) {
  const { width } = useWindowDimensions();
  // The edge of the next card shows that the row scrolls.
  const cardWidth = width - 2 * spacing.lg - (cards.length > 1 ? spacing.lg : 0);

  return (
    <ScrollRow
      snapToInterval={cardWidth + spacing.sm}
      decelerationRate="fast"
      onMomentumScrollEnd={onScrollEnd}
    >
      {cards.map((card) => (
        <CompactPackageCard
          key={card.id}
          card={card}
          onPress={onPress}
          style={[styles.card, { width: cardWidth }]}
        />
      ))}
    </ScrollRow>
  );
}

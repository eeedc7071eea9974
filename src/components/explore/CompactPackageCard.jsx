import { View } from 'react-native';

import { useIsNarrowScreen } from '../../hooks/ui/useIsNarrowScreen';
import { formatCardSummary } from '../../lib/search/packageCards';
import { styles } from '../../styles/components/explore/CompactPackageCard.styles';
import PackageRow from '../ui/lists/PackageRow';
import Rating from '../ui/Rating';
import Price from './Price';

/** A package card with a thumbnail, for the map and for alternatives. */
export default function CompactPackageCard({ card, onPress, style }) {
  const isNarrow = useIsNarrowScreen();

  return (
    <PackageRow
      title={card.title}
      subtitle={formatCardSummary(card, { isTwoLines: isNarrow })}
      photoUrl={card.photo_url}
      category={card.category}
      thumbnailSize={isNarrow ? 48 : 76}
      onPress={() => onPress(card)}
      style={style}
    >
      <View style={styles.footer}>
        <Price tripPackage={card} variant="subheading" style={styles.price} />
        <Rating average={card.rating_avg} count={isNarrow ? undefined : card.rating_count} />
      </View>
    </PackageRow>
  );
}

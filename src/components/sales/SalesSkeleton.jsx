import { View } from 'react-native';

import { styles } from '../../styles/components/sales/SalesSkeleton.styles';
import { radius } from '../../styles/theme';
import Skeleton from '../ui/states/Skeleton';
import SkeletonList from '../ui/states/SkeletonList';

const TILE_HEIGHT = 68;
const CHART_CARD_HEIGHT = 180;

export default function SalesSkeleton() {
  const tile = (
    <Skeleton width="auto" height={TILE_HEIGHT} borderRadius={radius.card} style={styles.tile} />
  );

  return (
    <View style={styles.skeleton}>
      <View style={styles.summary}>
        <View style={styles.tiles}>
          {tile}
          {tile}
          {tile}
        </View>
        <Skeleton height={CHART_CARD_HEIGHT} borderRadius={radius.card} />
      </View>
      <SkeletonList count={3} />
    </View>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from '../../../styles/components/ui/states/SkeletonList.styles';
import { radius } from '../../../styles/theme';
import Card from '../Card';
import Skeleton from './Skeleton';

function CardSkeleton() {
  return (
    <Card variant="flush">
      <Skeleton height={168} borderRadius={0} />
      <View style={styles.cardLines}>
        <Skeleton width="65%" height={16} />
        <Skeleton width="45%" />
        <View style={styles.cardFooter}>
          <Skeleton width="30%" />
          <Skeleton width="22%" />
        </View>
      </View>
    </Card>
  );
}

function RowSkeleton() {
  return (
    <Card style={styles.row}>
      <Skeleton width={56} height={56} borderRadius={radius.input} />
      <View style={styles.rowLines}>
        <Skeleton width="75%" height={16} />
        <Skeleton width="50%" />
      </View>
    </Card>
  );
}

/**
 * The loading state of a list, with the page margin.
 * Props: `variant` ('row' with a thumbnail, or 'card' with a cover), `count`.
 */
export default function SkeletonList({
  variant = 'row',
  count = variant === 'card' ? 3 : 5,
  style,
}) {
  const { t } = useTranslation();
  const Item = variant === 'card' ? CardSkeleton : RowSkeleton;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={[styles.list, style]}
    >
      {Array.from({ length: count }, (_, index) => (
        <Item key={index} />
      ))}
    </View>
  );
}

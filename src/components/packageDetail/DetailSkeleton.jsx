import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from '../../styles/components/packageDetail/DetailSkeleton.styles';
import { radius } from '../../styles/theme';
import Skeleton from '../ui/states/Skeleton';

/** With `hasOverview` the title and facts are already on screen. */
export default function DetailSkeleton({ hasOverview }) {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('states.loading')} style={styles.blocks}>
      {hasOverview ? null : (
        <>
          <Skeleton width="75%" height={28} />
          <Skeleton width="55%" />
          <Skeleton height={42} borderRadius={radius.card} />
        </>
      )}
      <Skeleton height={70} borderRadius={radius.card} />
      <Skeleton width="35%" height={20} />
      <Skeleton height={68} borderRadius={radius.card} />
      <Skeleton width="66%" height={56} borderRadius={radius.card} />
      <Skeleton />
      <Skeleton width="80%" />
    </View>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from '../../../styles/components/ui/states/SkeletonList.styles';
import { radius } from '../../../styles/theme';
import Skeleton from './Skeleton';

/** The block that stands for a heading. */
export const SKELETON_HEADING = { width: '45%', height: 22 };

/**
 * The loading state of a screen that is not a list, with the page margin. Each of `blocks` is the
 * height of a card, or one Skeleton's props.
 */
export default function SkeletonStack({ blocks }) {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('states.loading')} style={styles.list}>
      {blocks.map((block, index) => (
        <Skeleton
          key={index}
          borderRadius={radius.card}
          {...(typeof block === 'number' ? { height: block } : block)}
        />
      ))}
    </View>
  );
}

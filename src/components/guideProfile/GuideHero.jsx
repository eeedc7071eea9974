import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatNumber, formatRating } from '../../lib/format/locale';
import { styles } from '../../styles/components/guideProfile/GuideHero.styles';
import StatTile from '../ui/StatTile';
import GuideIdentity from './GuideIdentity';

/** A guide's photo, name and figures, as the children of GradientHeader. */
export default function GuideHero({ guide }) {
  const { t } = useTranslation('reviews');
  const packageCount = guide.packages.length;

  return (
    <View style={styles.hero}>
      <GuideIdentity guide={guide} />
      <View style={styles.stats}>
        <StatTile
          isOnHeader
          value={guide.rating_count > 0 ? formatRating(guide.rating_avg) : t('rating.new')}
          label={t('reviewCount', { count: guide.rating_count })}
        />
        <StatTile
          isOnHeader
          value={formatNumber(guide.endorsement_count)}
          label={t('profile.endorsements', { count: guide.endorsement_count })}
        />
        <StatTile
          isOnHeader
          value={formatNumber(packageCount)}
          label={t('profile.trips', { count: packageCount })}
        />
      </View>
    </View>
  );
}

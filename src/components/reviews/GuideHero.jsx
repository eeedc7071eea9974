import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatNumber, formatRating } from '../../lib/locale';
import { styles } from '../../styles/components/reviews/GuideHero.styles';
import { colors } from '../../styles/theme';
import Avatar from '../Avatar';
import StatTile from '../StatTile';
import Text from '../Text';

const LONG_NAME_LENGTH = 24;

/** A guide's photo, name and figures, as the children of GradientHeader. */
export default function GuideHero({ guide }) {
  const { t } = useTranslation('reviews');
  const packageCount = guide.packages.length;
  const isNameLong = guide.display_name.length > LONG_NAME_LENGTH;

  return (
    <View style={styles.hero}>
      <View style={styles.identity}>
        <Avatar
          name={guide.display_name}
          photoUrl={guide.photo_url}
          size={72}
          style={styles.avatar}
        />
        <View style={styles.names}>
          <Text role="heading" variant={isNameLong ? 'heading' : 'largeTitle'} tone="onHeader">
            {guide.display_name}
          </Text>
          {guide.area_name ? (
            <View style={styles.area}>
              <MapPin size={14} color={colors.onHeaderSecondary} />
              <Text variant="secondary" tone="onHeaderSecondary" style={styles.names}>
                {guide.area_name}
              </Text>
            </View>
          ) : null}
        </View>
      </View>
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

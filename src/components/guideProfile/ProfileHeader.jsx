import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from '../../styles/components/guideProfile/ProfileHeader.styles';
import Rating from '../ui/Rating';
import GuideIdentity from './GuideIdentity';
import Text from '../ui/Text';

/** The guide's photo, name, area and rating, inside GradientHeader. Props: `profile`. */
export default function ProfileHeader({ profile }) {
  const { t } = useTranslation('catalog');

  return (
    <GuideIdentity isCompact guide={profile}>
      <View style={styles.ratingRow}>
        <Rating isOnHeader average={profile.rating_avg} count={profile.rating_count} />
        {profile.endorsement_count > 0 ? (
          <Text variant="secondary" tone="onHeaderSecondary">
            {t('profile.endorsements', { count: profile.endorsement_count })}
          </Text>
        ) : null}
      </View>
    </GuideIdentity>
  );
}

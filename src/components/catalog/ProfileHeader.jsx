import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from '../../styles/components/catalog/ProfileHeader.styles';
import { colors } from '../../styles/theme';
import Avatar from '../Avatar';
import Rating from '../Rating';
import Text from '../Text';

/** The guide's photo, name, area and standing, inside GradientHeader. Props: `profile`. */
export default function ProfileHeader({ profile }) {
  const { t } = useTranslation('catalog');

  return (
    <View style={styles.header}>
      <Avatar
        name={profile.display_name}
        photoUrl={profile.photo_url}
        size={68}
        style={styles.avatar}
      />
      <View style={styles.details}>
        <Text variant="title" tone="onHeader" numberOfLines={2}>
          {profile.display_name}
        </Text>
        {profile.area_name ? (
          <View style={styles.area}>
            <MapPin size={14} color={colors.onHeaderSecondary} />
            <Text tone="onHeaderSecondary" numberOfLines={1} style={styles.areaName}>
              {profile.area_name}
            </Text>
          </View>
        ) : null}
        <View style={styles.standing}>
          <Rating isOnHeader average={profile.rating_avg} count={profile.rating_count} />
          {profile.endorsement_count > 0 ? (
            <Text variant="secondary" tone="onHeaderSecondary">
              {t('profile.endorsements', { count: profile.endorsement_count })}
            </Text>
          ) : null}
        </View>
      </View>
    </View>
  );
}

import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';

import { styles } from '../../styles/components/guideProfile/GuideIdentity.styles';
import { colors } from '../../styles/theme';
import Avatar from '../ui/Avatar';
import Text from '../ui/Text';

const LONG_NAME_LENGTH = 24;

/**
 * A guide's photo, name and area, inside GradientHeader. `children` follow the area. `isCompact`
 * is for a header that does not scroll.
 */
export default function GuideIdentity({ guide, isCompact = false, children }) {
  const { display_name: name, area_name: areaName } = guide;
  const isNameSmall = isCompact || name.length > LONG_NAME_LENGTH;

  return (
    <View style={styles.identity}>
      <Avatar
        name={name}
        photoUrl={guide.photo_url}
        size={isCompact ? 64 : 72}
        style={styles.avatar}
      />
      <View style={styles.details}>
        <Text
          role="heading"
          variant={isNameSmall ? 'heading' : 'largeTitle'}
          tone="onHeader"
          numberOfLines={isCompact ? 2 : undefined}
        >
          {name}
        </Text>
        {areaName ? (
          <View style={styles.area}>
            <MapPin size={14} color={colors.onHeaderSecondary} />
            <Text
              variant="secondary"
              tone="onHeaderSecondary"
              numberOfLines={isCompact ? 1 : undefined}
              style={styles.areaName}
            >
              {areaName}
            </Text>
          </View>
        ) : null}
        {children}
      </View>
    </View>
  );
}

import { Image } from 'expo-image';
import { View } from 'react-native';

import { getInitials } from '../../lib/format/text';
import { styles } from '../../styles/components/ui/Avatar.styles';
import { avatarColors } from '../../styles/theme';
import Text from './Text';

function getBackgroundColor(name) {
  const checksum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return avatarColors[checksum % avatarColors.length];
}

/** A decorative photo, or initials on a color derived from `name`. Props: `name`, `photoUrl`, `size`. */
export default function Avatar({ name, photoUrl, size = 44, style }) {
  const displayName = name ?? '';

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: getBackgroundColor(displayName) },
        style,
      ]}
    >
      <Text
        variant="subheading"
        tone="onHeader"
        allowFontScaling={false}
        style={{ fontSize: Math.max(size * 0.36, 12), lineHeight: size * 0.6 }}
      >
        {getInitials(displayName)}
      </Text>
      {photoUrl ? (
        <Image source={{ uri: photoUrl }} accessibilityLabel="" style={styles.photo} />
      ) : null}
    </View>
  );
}

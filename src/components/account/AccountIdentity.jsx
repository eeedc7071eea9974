import { View } from 'react-native';

import { styles } from '../../styles/components/account/AccountIdentity.styles';
import Avatar from '../ui/Avatar';
import Text from '../ui/Text';

/** The user's initials, name and email, inside GradientHeader. */
export default function AccountIdentity({ user }) {
  return (
    <View style={styles.identity}>
      <Avatar name={user.display_name} size={56} style={styles.avatar} />
      <View style={styles.text}>
        <Text variant="heading" tone="onHeader" numberOfLines={2}>
          {user.display_name}
        </Text>
        <Text tone="onHeaderSecondary" numberOfLines={1}>
          {user.email}
        </Text>
      </View>
    </View>
  );
}

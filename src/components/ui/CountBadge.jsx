import { View } from 'react-native';

import { formatBadgeCount } from '../../lib/notifications/inbox';
import { styles } from '../../styles/components/ui/CountBadge.styles';
import { fontScaleLimits } from '../../styles/theme';
import Text from './Text';

/** A number of unread items; nothing for 0. Its parent gives it an accessible name. */
export default function CountBadge({ count, style }) {
  if (!count) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text variant="captionStrong" maxFontSizeMultiplier={fontScaleLimits.compact}>
        {formatBadgeCount(count)}
      </Text>
    </View>
  );
}

import { View } from 'react-native';

import { styles } from '../../styles/components/ui/Badge.styles';
import { badgeColors } from '../../styles/theme';
import Text from './Text';

/**
 * A status pill. Props: `label`, `icon`, and `tone`: 'neutral' (default), 'success', 'warning',
 * 'danger', 'info', or 'light' and 'dark' over a photo. In a column, give it `alignSelf`.
 */
export default function Badge({ label, tone = 'neutral', icon: Icon, style }) {
  const { text: color, background: backgroundColor } = badgeColors[tone];

  return (
    <View style={[styles.badge, { backgroundColor }, style]}>
      {Icon ? <Icon size={13} color={color} /> : null}
      <Text variant="captionStrong" style={[styles.label, { color }]}>
        {label}
      </Text>
    </View>
  );
}

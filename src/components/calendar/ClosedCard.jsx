import { View } from 'react-native';

import { styles } from '../../styles/components/calendar/ClosedCard.styles';
import { colors, sizes } from '../../styles/theme';
import Text from '../ui/Text';
import Touchable from '../ui/controls/Touchable';

/** A dashed card for time that is not on sale. Props: `icon`, `title`, `subtitle`, `badge`, `onPress`. */
export default function ClosedCard({ icon: Icon, title, subtitle, badge, ...pressableProps }) {
  return (
    <Touchable style={styles.card} {...pressableProps}>
      <Icon size={sizes.icon} color={colors.textSecondary} />
      <View style={styles.text}>
        <Text variant="bodyStrong" tone="secondary" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
        {badge ? <View style={styles.badge}>{badge}</View> : null}
      </View>
    </Touchable>
  );
}

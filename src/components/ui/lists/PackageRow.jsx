import { View } from 'react-native';

import { useIsNarrowScreen } from '../../../hooks/ui/useIsNarrowScreen';
import { styles } from '../../../styles/components/ui/lists/PackageRow.styles';
import Card from '../Card';
import CoverImage from '../CoverImage';
import Text from '../Text';
import Touchable from '../controls/Touchable';

/**
 * A card with a thumbnail. Props: `title`, `subtitle`, `photoUrl`, `category`, `onPress`,
 * `children` (below the subtitle, such as a Badge), `trailing` (a price), `action` (a Button,
 * kept outside the pressable area), `hasWideChildren` to put the action below them, `thumbnailSize`,
 * and `isBare` to omit the card.
 */
export default function PackageRow({
  title,
  subtitle,
  photoUrl,
  category,
  onPress,
  children,
  trailing,
  action,
  hasWideChildren = false,
  thumbnailSize = 56,
  isBare = false,
  style,
}) {
  const isActionBelow = useIsNarrowScreen() || hasWideChildren;
  const Surface = isBare ? View : Card;
  const Content = onPress ? Touchable : View;

  return (
    <Surface style={[styles.surface, action && isActionBelow && styles.wrapped, style]}>
      <Content onPress={onPress} style={[styles.content, !isBare && styles.padded]}>
        <CoverImage
          photoUrl={photoUrl}
          category={category}
          style={[styles.thumbnail, { width: thumbnailSize, height: thumbnailSize }]}
        />
        <View style={styles.text}>
          <Text variant="subheading" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
          {children ? <View style={styles.details}>{children}</View> : null}
        </View>
        {trailing}
      </Content>
      {action ? (
        <View style={isActionBelow ? styles.actionBelow : styles.action}>{action}</View>
      ) : null}
    </Surface>
  );
}

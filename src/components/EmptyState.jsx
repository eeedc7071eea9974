import { View } from 'react-native';

import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { styles } from '../styles/components/EmptyState.styles';
import { colors } from '../styles/theme';
import CoverImage from './CoverImage';
import Text from './Text';

/**
 * Fills the free space with round artwork and the next step.
 * Props: `title`, `message`, `action` (a Button), `category` (whose cover is drawn) or `icon`,
 * and `isCompact` for a section of a screen.
 */
export default function EmptyState({
  title,
  message,
  action,
  category = 'other',
  icon: Icon,
  isCompact = false,
  style,
}) {
  const isShortScreen = useIsShortScreen();
  const artworkSize = isCompact || isShortScreen ? 112 : 180;

  return (
    <View style={[styles.container, style]}>
      {Icon ? (
        <View style={[styles.artwork, styles.iconCircle]}>
          <Icon size={36} color={colors.textSecondary} />
        </View>
      ) : (
        <CoverImage
          category={category}
          style={[styles.artwork, { width: artworkSize, height: artworkSize }]}
        />
      )}
      <Text role="heading" aria-level={2} variant={isCompact ? 'heading' : 'title'} align="center">
        {title}
      </Text>
      {message ? (
        <Text align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

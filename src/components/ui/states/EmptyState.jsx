import { ScrollView, View } from 'react-native';

import { useIsShortScreen } from '../../../hooks/ui/useIsShortScreen';
import { styles } from '../../../styles/components/ui/states/EmptyState.styles';
import { colors } from '../../../styles/theme';
import CoverImage from '../CoverImage';
import Text from '../Text';

/**
 * Fills the free space with round artwork and the next step.
 * Props: `title`, `message`, `action` (a Button), `category` (whose cover is drawn) or `icon`,
 * `isSuccess` to draw the icon in green, `isCompact` for a section of a screen, and `isScrollable`
 * where no parent scrolls. A compact state has no artwork on a short screen.
 */
export default function EmptyState({
  title,
  message,
  action,
  category = 'other',
  icon: Icon,
  isSuccess = false,
  isCompact = false,
  isScrollable = false,
  style,
}) {
  const isShortScreen = useIsShortScreen();
  const coverStyle = isCompact ? styles.compactCover : styles.cover;
  const artworkStyle = [
    styles.artwork,
    Icon ? styles.iconCircle : coverStyle,
    isSuccess && styles.successCircle,
    isShortScreen && styles.shortArtwork,
  ];
  const artwork = Icon ? (
    <View style={artworkStyle}>
      <Icon size={36} color={isSuccess ? colors.success : colors.textSecondary} />
    </View>
  ) : (
    <CoverImage category={category} style={artworkStyle} />
  );

  const content = (
    <View style={[styles.container, isShortScreen && styles.shortContainer, style]}>
      {isCompact && isShortScreen ? null : artwork}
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

  return isScrollable ? (
    <ScrollView contentContainerStyle={styles.scrollContent}>{content}</ScrollView>
  ) : (
    content
  );
}

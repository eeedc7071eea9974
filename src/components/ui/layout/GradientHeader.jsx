import { LinearGradient } from 'expo-linear-gradient';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { styles } from '../../../styles/components/ui/layout/GradientHeader.styles';
import { colors, fontScaleLimits, gradients, spacing } from '../../../styles/theme';
import Text from '../Text';
import Touchable from '../controls/Touchable';

const GRADIENT_START = { x: 0.15, y: 0 };
const GRADIENT_END = { x: 0.95, y: 1 };

/**
 * The header of a screen, drawn behind the status bar.
 * @param {object} props
 * @param {string} [props.title] Large on a tab screen, compact beside a back button.
 * @param {string} [props.subtitle]
 * @param {number} [props.maxLineCount] For the title and for the subtitle.
 * @param {Function} [props.onBack] Shows the back button.
 * @param {import('react').ReactNode} [props.leading] Replaces the title, such as Logo.
 * @param {import('react').ReactNode} [props.actions] HeaderButton elements on the right.
 * @param {import('react').ReactNode} [props.children] Rows below the title.
 */
export default function GradientHeader({
  title,
  subtitle,
  maxLineCount = 2,
  onBack,
  leading,
  actions,
  children,
  style,
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const textProps = {
    numberOfLines: maxLineCount,
    maxFontSizeMultiplier: fontScaleLimits.compact,
    style: styles.text,
  };

  return (
    <LinearGradient
      colors={gradients.header}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={[
        styles.header,
        { paddingTop: Math.max(insets.top + spacing.xs, spacing.card) },
        style,
      ]}
    >
      <View style={styles.titleRow}>
        {onBack ? (
          <Touchable aria-label={t('actions.back')} onPress={onBack} style={styles.backButton}>
            <ChevronLeft size={26} color={colors.onHeader} />
          </Touchable>
        ) : null}
        <View style={styles.title}>
          {leading}
          {title && !leading ? (
            <Text
              role="heading"
              variant={onBack ? 'heading' : 'largeTitle'}
              tone="onHeader"
              {...textProps}
            >
              {title}
            </Text>
          ) : null}
          {subtitle ? (
            <Text variant={onBack ? 'secondary' : 'body'} tone="onHeaderSecondary" {...textProps}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
      {children}
    </LinearGradient>
  );
}

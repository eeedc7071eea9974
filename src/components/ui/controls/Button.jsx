import { ActivityIndicator } from 'react-native';

import { useIsOnline } from '../../../hooks/device/useIsOnline';
import { styles } from '../../../styles/components/ui/controls/Button.styles';
import { colors, sizes } from '../../../styles/theme';
import Text from '../Text';
import Touchable from './Touchable';

const CONTENT_COLORS = {
  accent: colors.primary,
  primary: colors.white,
  approve: colors.white,
  outline: colors.text,
  destructive: colors.danger,
  danger: colors.white,
  link: colors.text,
  plain: colors.text,
};

/**
 * @param {object} props
 * @param {string} props.label
 * @param {Function} props.onPress
 * @param {'primary'|'accent'|'approve'|'outline'|'destructive'|'danger'|'link'|'plain'} [props.variant]
 *   `destructive` is outlined and `danger` is filled. `link` is underlined and `plain` is not.
 * @param {import('react').ComponentType} [props.icon] A Lucide icon.
 * @param {string} [props.color] Overrides the color of the label and the icon.
 * @param {boolean} [props.isSmall] 44 points high, for use inside cards.
 * @param {boolean} [props.isLoading] Shows a spinner and ignores presses.
 * @param {boolean} [props.disabled]
 * @param {boolean} [props.requiresNetwork] Disables the button while the device is offline.
 * @param {object} [props.labelProps] Passed to the label's Text.
 */
export default function Button({
  label,
  variant = 'primary',
  icon: Icon,
  color,
  isSmall = false,
  isLoading = false,
  disabled = false,
  requiresNetwork = false,
  labelProps,
  style,
  ...pressableProps
}) {
  const isOnline = useIsOnline();
  const isUnavailable = !isLoading && (disabled || (requiresNetwork && !isOnline));
  const isTextOnly = variant === 'link' || variant === 'plain';
  const contentColor = isUnavailable ? colors.placeholder : (color ?? CONTENT_COLORS[variant]);
  const labelVariant = isTextOnly ? 'bodyStrong' : 'subheading';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isUnavailable || isLoading}
      style={[
        styles.button,
        isSmall && styles.small,
        isTextOnly ? styles.textOnly : styles[variant],
        isUnavailable && !isTextOnly && styles.unavailable,
        style,
      ]}
      {...pressableProps}
    >
      {isLoading ? <ActivityIndicator aria-hidden color={contentColor} /> : null}
      {Icon && !isLoading ? <Icon size={isSmall ? 16 : sizes.icon} color={contentColor} /> : null}
      <Text
        variant={isSmall ? 'control' : labelVariant}
        align="center"
        style={[styles.label, variant === 'link' && styles.underlined, { color: contentColor }]}
        {...labelProps}
      >
        {label}
      </Text>
    </Touchable>
  );
}

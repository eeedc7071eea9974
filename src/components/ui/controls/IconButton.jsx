import { styles } from '../../../styles/components/ui/controls/IconButton.styles';
import { colors, feedback } from '../../../styles/theme';
import Touchable from './Touchable';

/**
 * A round 44-point button. `label` is its accessible name.
 * Props: `icon`, `label`, `onPress`, `disabled`, `color`, and `variant`: 'outline' (default),
 * 'accent', 'header', 'floating' (over a photo or a map) or 'plain'.
 */
export default function IconButton({
  icon: Icon,
  label,
  variant = 'outline',
  color,
  disabled = false,
  style,
  ...pressableProps
}) {
  const iconColor = color ?? (variant === 'header' ? colors.onHeader : colors.text);
  const disabledStyle = [feedback.disabled, variant === 'accent' && styles.disabledAccent];

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, styles[variant], disabled && disabledStyle, style]}
      {...pressableProps}
    >
      <Icon size={20} color={iconColor} />
    </Touchable>
  );
}

import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from '../../../styles/components/ui/controls/Chip.styles';
import { colors, feedback, fontScaleLimits, sizes } from '../../../styles/theme';
import Text from '../Text';
import Touchable from './Touchable';

function getAppearance(isOnHeader, isSelected) {
  if (isOnHeader) {
    return isSelected
      ? { pillStyle: styles.headerSelected, color: colors.text }
      : { pillStyle: styles.header, color: colors.onHeader };
  }
  return isSelected
    ? { pillStyle: styles.selected, color: colors.white }
    : { pillStyle: styles.unselected, color: colors.textBody };
}

/**
 * A pill. Its 44-point target adds 3 points above and below, so wrapped rows need only `columnGap`.
 * @param {object} props
 * @param {string} props.label
 * @param {import('react').ComponentType} [props.icon]
 * @param {Function} [props.onPress]
 * @param {boolean} [props.isSelected] When given, the role is 'radio'; pass `role="checkbox"` for a toggle.
 * @param {Function} [props.onRemove] Replaces `onPress`: shows a cross, and a press removes the chip.
 * @param {boolean} [props.isOnHeader]
 * @param {boolean} [props.disabled]
 */
export default function Chip({
  label,
  icon: Icon,
  onPress,
  onRemove,
  isSelected,
  isOnHeader = false,
  disabled = false,
  role = isSelected === undefined || onRemove ? 'button' : 'radio',
  style,
  ...pressableProps
}) {
  const { t } = useTranslation();
  const { pillStyle, color } = getAppearance(isOnHeader, isSelected);

  return (
    <Touchable
      role={role}
      aria-label={onRemove ? t('actions.removeItem', { label }) : label}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={disabled}
      onPress={onRemove ?? onPress}
      style={[styles.target, disabled && feedback.disabled, style]}
      {...pressableProps}
    >
      <View style={[styles.pill, pillStyle]}>
        {Icon ? <Icon size={isOnHeader ? sizes.icon : 16} color={color} /> : null}
        <Text
          variant="control"
          numberOfLines={1}
          maxFontSizeMultiplier={fontScaleLimits.compact}
          style={[styles.label, { color }]}
        >
          {label}
        </Text>
        {onRemove ? <X size={15} color={color} /> : null}
      </View>
    </Touchable>
  );
}

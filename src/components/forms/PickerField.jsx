import ChevronDown from 'lucide-react-native/icons/chevron-down';

import { styles } from '../../styles/components/forms/PickerField.styles';
import { styles as fieldStyles } from '../../styles/components/forms/TextField.styles';
import { colors, sizes } from '../../styles/theme';
import Text from '../ui/Text';
import Touchable from '../ui/controls/Touchable';
import FieldFrame from './FieldFrame';

/**
 * A field that opens a sheet. Its accessible name is "<label>, <valueText>".
 * Props: `label`, `valueText`, `placeholder`, `icon`, `hint`, `error`, `disabled`, `onPress`.
 */
export default function PickerField({
  label,
  valueText,
  placeholder,
  icon: Icon,
  hint,
  error,
  disabled = false,
  onPress,
  style,
}) {
  const text = valueText || placeholder;

  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <Touchable
        aria-label={`${label}, ${text}`}
        disabled={disabled}
        onPress={onPress}
        style={[fieldStyles.box, error && fieldStyles.invalid, disabled && fieldStyles.disabled]}
      >
        {Icon ? <Icon size={sizes.icon} color={colors.placeholder} /> : null}
        <Text tone={valueText ? 'default' : 'placeholder'} style={styles.value}>
          {text}
        </Text>
        {Icon ? null : <ChevronDown size={sizes.icon} color={colors.placeholder} />}
      </Touchable>
    </FieldFrame>
  );
}

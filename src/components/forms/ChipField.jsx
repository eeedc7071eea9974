import { View } from 'react-native';

import { styles } from '../../styles/components/forms/ChipField.styles';
import Chip from '../ui/controls/Chip';
import FieldFrame from './FieldFrame';

/**
 * Chooses one of `options` (`{ value, label }`), or with `isMultiple` an array of their values.
 * Props: `value`, `onChange`, `label`, `error`.
 */
export default function ChipField({ label, error, options, value, onChange, isMultiple }) {
  const isSelected = (option) =>
    isMultiple ? value.includes(option.value) : value === option.value;

  function selectOption(option) {
    if (!isMultiple) onChange(option.value);
    else if (isSelected(option)) onChange(value.filter((item) => item !== option.value));
    else onChange([...value, option.value]);
  }

  return (
    <FieldFrame label={label} error={error}>
      <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={option.label}
            isSelected={isSelected(option)}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

import { Switch } from 'react-native';

import { colors, spacing } from '../styles/theme';
import ListRow from './ListRow';

/** A labelled switch. Props: `label`, `hint`, `icon`, `value`, `onChange`, `disabled`. */
export default function SwitchRow({ label, hint, icon, value, onChange, disabled = false, style }) {
  return (
    <ListRow
      icon={icon}
      title={label}
      subtitle={hint}
      style={style}
      trailing={
        <Switch
          aria-label={label}
          value={Boolean(value)}
          onValueChange={onChange}
          disabled={disabled}
          hitSlop={spacing.md}
          trackColor={{ false: colors.textDisabled, true: colors.success }}
          thumbColor={colors.white}
          ios_backgroundColor={colors.textDisabled}
        />
      }
    />
  );
}

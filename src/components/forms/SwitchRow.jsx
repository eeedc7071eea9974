import { Switch } from 'react-native';

import { colors } from '../../styles/theme';
import ListRow from '../ui/lists/ListRow';

/** A labelled switch. Props: `label`, `hint`, `value`, `onChange`. */
export default function SwitchRow({ label, hint, value, onChange, style }) {
  return (
    <ListRow
      title={label}
      subtitle={hint}
      // The whole row is a touch target, but screen readers focus the switch itself.
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={() => onChange(!value)}
      style={style}
      trailing={
        <Switch
          // React Native's Switch ignores `aria-label`.
          accessibilityLabel={label}
          value={Boolean(value)}
          onValueChange={onChange}
          trackColor={{ false: colors.textDisabled, true: colors.success }}
          thumbColor={colors.white}
          ios_backgroundColor={colors.textDisabled}
        />
      }
    />
  );
}

import { styles } from '../../../styles/components/ui/controls/InlineAction.styles';
import Button from './Button';

/** A link at the end of a row of text; nothing without `label`. Props: `label`, `icon`, `onPress`. */
export default function InlineAction({ icon, label, onPress, style }) {
  if (!label) return null;

  return (
    <Button
      variant="link"
      isSmall
      icon={icon}
      label={label}
      onPress={onPress}
      style={[styles.action, style]}
    />
  );
}

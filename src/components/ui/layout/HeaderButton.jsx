import { useIsOnline } from '../../../hooks/device/useIsOnline';
import Chip from '../controls/Chip';
import IconButton from '../controls/IconButton';

/**
 * An action on GradientHeader: a pill, or a circle with `isIconOnly`.
 * Props: `label`, `icon`, `onPress`, `isIconOnly`, `disabled`, `requiresNetwork`.
 */
export default function HeaderButton({
  label,
  icon,
  isIconOnly = false,
  disabled = false,
  requiresNetwork = false,
  ...pressableProps
}) {
  const isOnline = useIsOnline();
  const sharedProps = {
    label,
    icon,
    disabled: disabled || (requiresNetwork && !isOnline),
    ...pressableProps,
  };
  return isIconOnly ? (
    <IconButton variant="header" {...sharedProps} />
  ) : (
    <Chip isOnHeader {...sharedProps} />
  );
}

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { useIsOnline } from '../../../hooks/device/useIsOnline';
import { styles } from '../../../styles/components/ui/lists/ListRow.styles';
import { colors, feedback } from '../../../styles/theme';
import IconTile from '../IconTile';
import Text from '../Text';
import Touchable from '../controls/Touchable';

/**
 * A row of a `<Card variant="list">`.
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {import('react').ComponentType} [props.icon] Drawn in an IconTile of the given `tone`.
 * @param {'success'|'danger'|'warning'|'neutral'} [props.tone]
 * @param {import('react').ReactNode} [props.leading] Replaces the icon, such as an Avatar.
 * @param {import('react').ReactNode} [props.trailing] Must not be a button when `onPress` is given.
 * @param {Function} [props.onPress]
 * @param {boolean} [props.hasChevron] By default, true with `onPress` and no `trailing`.
 * @param {boolean} [props.disabled]
 * @param {boolean} [props.requiresNetwork] Disables the row while the device is offline.
 */
export default function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  hasChevron = Boolean(onPress) && !trailing,
  disabled = false,
  requiresNetwork = false,
  style,
  ...viewProps
}) {
  const isOnline = useIsOnline();
  const isDisabled = disabled || (requiresNetwork && !isOnline);
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </View>
      {trailing}
      {hasChevron ? <ChevronRight size={20} color={colors.placeholder} /> : null}
    </>
  );

  if (!onPress)
    return (
      <View style={[styles.row, style]} {...viewProps}>
        {content}
      </View>
    );
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.row, isDisabled && feedback.disabled, style]}
      {...viewProps}
    >
      {content}
    </Touchable>
  );
}

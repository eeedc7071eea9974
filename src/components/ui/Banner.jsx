import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { styles } from '../../styles/components/ui/Banner.styles';
import { colors } from '../../styles/theme';
import Text from './Text';
import InlineAction from './controls/InlineAction';

const TONES = {
  info: { defaultIcon: Info, color: colors.info },
  success: { defaultIcon: CircleCheck, color: colors.success },
  warning: { defaultIcon: TriangleAlert, color: colors.warning },
  error: { defaultIcon: CircleAlert, color: colors.danger },
};

/**
 * An inline notice. Props: `tone` ('info', 'success', 'warning', 'error'), `title`, `message`,
 * `icon`, and a link on the right (`actionLabel`, `onAction`).
 */
export default function Banner({
  tone = 'info',
  title,
  message,
  icon,
  actionLabel,
  onAction,
  style,
}) {
  const { defaultIcon, color } = TONES[tone];
  const Icon = icon ?? defaultIcon;
  const isError = tone === 'error';
  useAnnouncement(isError && [title, message].filter(Boolean).join('. '));

  return (
    <View
      role={isError ? 'alert' : undefined}
      aria-live={isError ? 'polite' : undefined}
      style={[styles.banner, styles[tone], style]}
    >
      <Icon size={20} color={color} />
      <View style={styles.text}>
        {title ? <Text variant="bodyStrong">{title}</Text> : null}
        {message ? (
          <Text variant="secondary" tone={title ? 'secondary' : 'default'}>
            {message}
          </Text>
        ) : null}
      </View>
      <InlineAction label={actionLabel} onPress={onAction} style={styles.action} />
    </View>
  );
}

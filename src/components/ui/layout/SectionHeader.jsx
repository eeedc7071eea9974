import { View } from 'react-native';

import { styles } from '../../../styles/components/ui/layout/SectionHeader.styles';
import Text from '../Text';
import InlineAction from '../controls/InlineAction';

/**
 * Props: `title`, and on the right either `detail` text or a link (`actionLabel`, `actionIcon`,
 * `onAction`).
 */
export default function SectionHeader({ title, detail, actionIcon, actionLabel, onAction, style }) {
  return (
    <View style={[styles.header, style]}>
      <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
        {title}
      </Text>
      {detail ? (
        <Text variant="secondary" style={styles.detail}>
          {detail}
        </Text>
      ) : null}
      <InlineAction icon={actionIcon} label={actionLabel} onPress={onAction} />
    </View>
  );
}

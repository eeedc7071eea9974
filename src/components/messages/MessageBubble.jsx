import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from '../../styles/components/messages/MessageBubble.styles';
import Text from '../ui/Text';

/** Props: `text`, `isOwn`, `senderName` (for screen readers), `isUnsent`. */
export default function MessageBubble({ text, isOwn, senderName, isUnsent = false }) {
  const { t } = useTranslation('messages');
  const ownStyle = isUnsent ? styles.unsent : styles.own;

  return (
    <View style={[styles.bubble, isOwn ? ownStyle : styles.received]}>
      <Text
        selectable
        accessibilityLabel={t(isOwn ? 'list.ownMessage' : 'message.label', {
          name: senderName,
          text,
        })}
        tone={isOwn ? 'onHeader' : 'default'}
      >
        {text}
      </Text>
    </View>
  );
}

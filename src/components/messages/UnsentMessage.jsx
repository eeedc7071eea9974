import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { styles } from '../../styles/components/messages/UnsentMessage.styles';
import Text from '../ui/Text';
import Button from '../ui/controls/Button';
import MessageBubble from './MessageBubble';

/** A message of the outbox. Props: `message`, `onRetry(message)`, `onDiscard(message)`. */
export default function UnsentMessage({ message, onRetry, onDiscard }) {
  const { t } = useTranslation('messages');
  const failureText = t('message.failed', { reason: message.errorMessage ?? '' }).trim();
  useAnnouncement(!message.isSending && failureText);

  return (
    <View style={styles.message}>
      <MessageBubble isOwn isUnsent text={message.text} />
      {message.isSending ? (
        <Text variant="secondary">{t('message.sending')}</Text>
      ) : (
        <>
          <Text role="alert" variant="secondary" tone="danger" align="right">
            {failureText}
          </Text>
          <View style={styles.actions}>
            <Button
              isSmall
              variant="link"
              label={t('message.discard')}
              onPress={() => onDiscard(message)}
            />
            <Button
              isSmall
              requiresNetwork
              variant="outline"
              label={t('actions.retry')}
              onPress={() => onRetry(message)}
            />
          </View>
        </>
      )}
    </View>
  );
}

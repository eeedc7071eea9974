import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { useIsOnline } from '../../hooks/device/useIsOnline';
import { getFirstName } from '../../lib/bookings/bookingText';
import { MAX_MESSAGE_LENGTH } from '../../lib/limits';
import { styles } from '../../styles/components/messages/MessageComposer.styles';
import { colors, fontScaleLimits } from '../../styles/theme';
import Text from '../ui/Text';
import IconButton from '../ui/controls/IconButton';

/** The field and Send. Props: `recipientName`, `text`, `autoFocus`, `onChangeText`, `onSend`. */
export default function MessageComposer({ recipientName, text, autoFocus, onChangeText, onSend }) {
  const { t } = useTranslation('messages');
  const isOnline = useIsOnline();
  const label = t('actions.message', { name: getFirstName(recipientName) });
  // `maxLength` would truncate pasted text silently.
  const excessLength = [...text.trim()].length - MAX_MESSAGE_LENGTH;

  return (
    <>
      {excessLength > 0 ? (
        <Text role="alert" variant="secondary" tone="danger">
          {t('message.tooLong', { count: excessLength })}
        </Text>
      ) : null}
      <View style={styles.row}>
        <TextInput
          multiline
          rows={text ? undefined : 1}
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.placeholder}
          autoFocus={autoFocus}
          maxFontSizeMultiplier={fontScaleLimits.default}
          value={text}
          onChangeText={onChangeText}
          style={styles.input}
        />
        <IconButton
          variant="accent"
          icon={Send}
          label={t('actions.send')}
          disabled={!isOnline || text.trim() === '' || excessLength > 0}
          onPress={onSend}
          style={styles.send}
        />
      </View>
    </>
  );
}

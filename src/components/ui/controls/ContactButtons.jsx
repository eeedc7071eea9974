import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOpenContact } from '../../../hooks/device/useOpenContact';
import { styles } from '../../../styles/components/ui/controls/ContactButtons.styles';
import IconButton from './IconButton';

/** Round Call and Text buttons; nothing without a number. Props: `phone` (E.164), `name`. */
export default function ContactButtons({ phone, name }) {
  const { t } = useTranslation();
  const openContact = useOpenContact();
  if (!phone) return null;

  return (
    <View style={styles.buttons}>
      <IconButton
        icon={Phone}
        label={t('contact.call', { name })}
        onPress={() => openContact('tel', phone)}
      />
      <IconButton
        icon={MessageCircle}
        label={t('contact.text', { name })}
        onPress={() => openContact('sms', phone)}
      />
    </View>
  );
}

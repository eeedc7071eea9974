import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../hooks/device/services';
import { formatPhone } from '../../lib/format/phone';
import { showToast } from '../../lib/toast';
import { styles } from '../../styles/components/ui/ContactButtons.styles';
import IconButton from './IconButton';

/** Round Call and Text buttons; nothing without a number. Props: `phone` (E.164), `name`. */
export default function ContactButtons({ phone, name }) {
  const { t } = useTranslation();
  const { links } = useServices();
  if (!phone) return null;

  async function openPhoneUrl(scheme) {
    try {
      await links.openUrl(`${scheme}:${phone}`);
    } catch {
      showToast({
        type: 'error',
        title: t('contact.unavailable'),
        message: t('contact.number', { phone: formatPhone(phone) }),
      });
    }
  }

  return (
    <View style={styles.buttons}>
      <IconButton
        icon={Phone}
        label={t('contact.call', { name })}
        onPress={() => openPhoneUrl('tel')}
      />
      <IconButton
        icon={MessageCircle}
        label={t('contact.text', { name })}
        onPress={() => openPhoneUrl('sms')}
      />
    </View>
  );
}

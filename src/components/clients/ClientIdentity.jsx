import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOpenContact } from '../../hooks/device/useOpenContact';
import { useIsShortScreen } from '../../hooks/ui/useIsShortScreen';
import { formatContact } from '../../lib/clients/clientText';
import { styles } from '../../styles/components/clients/ClientIdentity.styles';
import { fontScaleLimits } from '../../styles/theme';
import Avatar from '../ui/Avatar';
import Text from '../ui/Text';
import Chip from '../ui/controls/Chip';

/** The client's name and ways to reach them, for GradientHeader. */
export default function ClientIdentity({ client }) {
  const { t } = useTranslation('clients');
  const openContact = useOpenContact();
  const isShortScreen = useIsShortScreen();
  const actions = [
    { scheme: 'tel', address: client.phone, icon: Phone, label: t('client.call') },
    { scheme: 'sms', address: client.phone, icon: MessageCircle, label: t('client.text') },
    { scheme: 'mailto', address: client.email, icon: Mail, label: t('client.email') },
  ].filter(({ address }) => address);
  const textProps = { numberOfLines: 2, maxFontSizeMultiplier: fontScaleLimits.compact };

  return (
    <>
      <View style={styles.identity}>
        <Avatar name={client.name} size={isShortScreen ? 44 : 60} />
        <View style={styles.text}>
          <Text
            role="heading"
            aria-level={2}
            variant={isShortScreen ? 'heading' : 'largeTitle'}
            tone="onHeader"
            {...textProps}
          >
            {client.name}
          </Text>
          <Text variant="secondary" tone="onHeaderSecondary" selectable {...textProps}>
            {formatContact(client) || t('client.noContact')}
          </Text>
        </View>
      </View>
      {actions.length > 0 ? (
        <View style={styles.actions}>
          {actions.map(({ scheme, address, icon, label }) => (
            <Chip
              key={scheme}
              isOnHeader
              icon={icon}
              label={label}
              onPress={() => openContact(scheme, address)}
              style={styles.action}
            />
          ))}
        </View>
      ) : null}
    </>
  );
}

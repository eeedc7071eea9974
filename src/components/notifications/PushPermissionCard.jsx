import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from '../../styles/components/notifications/PushPermissionCard.styles';
import Card from '../ui/Card';
import IconTile from '../ui/IconTile';
import Text from '../ui/Text';
import Button from '../ui/controls/Button';

/** Explains pushes before the system asks for the permission. It takes `usePushPrompt()`. */
export default function PushPermissionCard({ isPromptVisible, mode, onEnable, onDismiss }) {
  const { t } = useTranslation('notifications');
  if (!isPromptVisible) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.explanation}>
        <IconTile icon={BellRing} tone="warning" />
        <View style={styles.text}>
          <Text variant="subheading">{t(`push.${mode}.title`)}</Text>
          <Text variant="secondary">{t(`push.${mode}.message`)}</Text>
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          variant="outline"
          isSmall
          label={t('push.dismiss')}
          onPress={onDismiss}
          style={styles.action}
        />
        <Button isSmall label={t('push.allow')} onPress={onEnable} style={styles.action} />
      </View>
    </Card>
  );
}

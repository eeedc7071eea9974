import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import Banner from '../ui/Banner';

/** Shown after the user declined pushes. It takes `usePushPrompt()`. */
export default function PushDisabledBanner({ isDisabled, isBlocked, onEnable }) {
  const { t } = useTranslation('notifications');
  if (!isDisabled) return null;

  return (
    <Banner
      icon={BellOff}
      message={t('push.disabled')}
      actionLabel={t(isBlocked ? 'push.openSettings' : 'push.enable')}
      onAction={onEnable}
    />
  );
}

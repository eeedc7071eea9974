import { useTranslation } from 'react-i18next';

import ProfileForm from '../../../components/profileEditor/ProfileForm';
import GradientHeader from '../../../components/ui/layout/GradientHeader';
import OfflineBanner from '../../../components/ui/states/OfflineBanner';
import Screen from '../../../components/ui/layout/Screen';
import { useOfflineStatus } from '../../../hooks/device/useOfflineStatus';
import { useProfileEditor } from '../../../hooks/forms/useProfileEditor';

export default function GuideSetupScreen({ navigation }) {
  const { t } = useTranslation('catalog');
  const offlineStatus = useOfflineStatus();
  const editor = useProfileEditor({
    onSaved: () => navigation.replace('Payouts', { isSetupStep: true }),
  });

  return (
    <Screen>
      <GradientHeader
        title={t('setup.title')}
        subtitle={t('setup.subtitle')}
        onBack={navigation.goBack}
      />
      <OfflineBanner {...offlineStatus} />
      <ProfileForm editor={editor} submitLabel={t('setup.submit')} />
    </Screen>
  );
}

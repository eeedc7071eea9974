import { useTranslation } from 'react-i18next';

import ProfileForm from '../../components/catalog/ProfileForm';
import GradientHeader from '../../components/GradientHeader';
import OfflineBanner from '../../components/OfflineBanner';
import Screen from '../../components/Screen';
import { useOfflineStatus } from '../../hooks/useOfflineStatus';
import { useProfileEditor } from '../../hooks/useProfileEditor';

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

import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import FormSection from '../../components/catalog/FormSection';
import FormSkeleton from '../../components/catalog/FormSkeleton';
import PayoutsRow from '../../components/catalog/PayoutsRow';
import ProfileForm from '../../components/catalog/ProfileForm';
import GradientHeader from '../../components/GradientHeader';
import OfflineBanner from '../../components/OfflineBanner';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import { useOwnGuideProfile } from '../../hooks/guideProfile';
import { useOfflineStatus } from '../../hooks/useOfflineStatus';
import { useProfileEditor } from '../../hooks/useProfileEditor';
import { showToast } from '../../lib/toast';

function ProfileEditor({ navigation, profile }) {
  const { t } = useTranslation('catalog');

  function closeEditor() {
    showToast({ title: t('profileForm.saved') });
    navigation.goBack();
  }

  const editor = useProfileEditor({ profile, onSaved: closeEditor });
  return (
    <ProfileForm editor={editor} submitLabel={t('profileForm.save')}>
      <FormSection title={t('profileForm.payoutsSection')}>
        <Card variant="list">
          <PayoutsRow
            status={profile.payout_status}
            onPress={() => navigation.navigate('Payouts')}
          />
        </Card>
      </FormSection>
    </ProfileForm>
  );
}

export default function EditProfileScreen({ navigation }) {
  const { t } = useTranslation('catalog');
  const profileQuery = useOwnGuideProfile();
  const offlineStatus = useOfflineStatus();

  return (
    <Screen>
      <GradientHeader title={t('profileForm.editTitle')} onBack={navigation.goBack} />
      <OfflineBanner {...offlineStatus} />
      <QueryState query={profileQuery} skeleton={<FormSkeleton />}>
        {(profile) => <ProfileEditor navigation={navigation} profile={profile} />}
      </QueryState>
    </Screen>
  );
}

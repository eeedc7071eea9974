import { useTranslation } from 'react-i18next';

import Card from '../../../components/ui/Card';
import FormSection from '../../../components/forms/FormSection';
import FormSkeleton from '../../../components/forms/FormSkeleton';
import PayoutsRow from '../../../components/payouts/PayoutsRow';
import ProfileForm from '../../../components/profileEditor/ProfileForm';
import GradientHeader from '../../../components/ui/layout/GradientHeader';
import OfflineBanner from '../../../components/ui/states/OfflineBanner';
import QueryState from '../../../components/ui/states/QueryState';
import Screen from '../../../components/ui/layout/Screen';
import { useOwnGuideProfile } from '../../../hooks/queries/catalog/guideProfile';
import { useOfflineStatus } from '../../../hooks/device/useOfflineStatus';
import { useProfileEditor } from '../../../hooks/forms/useProfileEditor';
import { showToast } from '../../../lib/toast';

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
      <QueryState query={profileQuery} skeleton={<FormSkeleton hasPicture />}>
        {(profile) => <ProfileEditor navigation={navigation} profile={profile} />}
      </QueryState>
    </Screen>
  );
}

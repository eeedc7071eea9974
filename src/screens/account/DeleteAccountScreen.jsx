import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import DeletionBlockers from '../../components/safety/DeletionBlockers';
import DeletionEffects from '../../components/safety/DeletionEffects';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import Button from '../../components/ui/controls/Button';
import BottomBar from '../../components/ui/layout/BottomBar';
import GradientHeader from '../../components/ui/layout/GradientHeader';
import Screen from '../../components/ui/layout/Screen';
import PullToRefresh from '../../components/ui/lists/PullToRefresh';
import OfflineBanner from '../../components/ui/states/OfflineBanner';
import QueryState from '../../components/ui/states/QueryState';
import SkeletonStack from '../../components/ui/states/SkeletonStack';
import { useOfflineStatus } from '../../hooks/device/useOfflineStatus';
import { useCurrentUser, useSignOut } from '../../hooks/queries/accounts/session';
import { useDeleteAccount, useDeletionBlockers } from '../../hooks/queries/safety/safety';
import { showToast } from '../../lib/toast';
import { layout } from '../../styles/theme';

// What is deleted, and what is kept.
const SKELETON = <SkeletonStack blocks={[190, 190]} />;

export default function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation('safety');
  // The user is null between the sign-out and the removal of this screen.
  const { email, has_guide_profile: isGuide } = useCurrentUser() ?? {};
  const signOut = useSignOut();
  const query = useDeletionBlockers();
  const deleteAccount = useDeleteAccount();
  const offlineStatus = useOfflineStatus(query);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleDeleted() {
    setIsSheetOpen(false);
    signOut();
    showToast({ title: t('deletion.done') });
  }

  function renderContent(blockers) {
    return (
      <>
        <ScrollView
          contentContainerStyle={layout.content}
          refreshControl={<PullToRefresh onRefresh={query.refetch} />}
        >
          <DeletionBlockers blockers={blockers} />
          <DeletionEffects isGuide={isGuide} />
        </ScrollView>
        <BottomBar>
          <Button
            variant="danger"
            label={t('deletion.action')}
            disabled={Object.values(blockers).some((count) => count > 0)}
            requiresNetwork
            onPress={() => setIsSheetOpen(true)}
          />
        </BottomBar>
      </>
    );
  }

  return (
    <Screen>
      <GradientHeader title={t('deletion.title')} subtitle={email} onBack={navigation.goBack} />
      <OfflineBanner {...offlineStatus} />
      <QueryState query={query} skeleton={SKELETON}>
        {renderContent}
      </QueryState>
      <ConfirmSheet
        isOpen={isSheetOpen}
        isDestructive
        title={t('deletion.confirmTitle')}
        message={t('deletion.confirmMessage', { email })}
        confirmLabel={t('deletion.confirm')}
        cancelLabel={t('deletion.cancel')}
        mutation={deleteAccount}
        onConfirm={() => deleteAccount.mutate(undefined, { onSuccess: handleDeleted })}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}

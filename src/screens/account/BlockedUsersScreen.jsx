import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import EmptyState from '../../components/ui/states/EmptyState';
import GradientHeader from '../../components/ui/layout/GradientHeader';
import OfflineBanner from '../../components/ui/states/OfflineBanner';
import PagedList from '../../components/ui/lists/PagedList';
import BlockedUserCard from '../../components/safety/BlockedUserCard';
import Screen from '../../components/ui/layout/Screen';
import Text from '../../components/ui/Text';
import { useBlockedUsers, useUnblockUser } from '../../hooks/queries/safety/safety';
import { useOfflineStatus } from '../../hooks/device/useOfflineStatus';
import { showErrorToast } from '../../lib/errorToast';
import { showToast } from '../../lib/toast';

export default function BlockedUsersScreen({ navigation }) {
  const { t } = useTranslation('safety');
  const insets = useSafeAreaInsets();
  const query = useBlockedUsers();
  const unblockUser = useUnblockUser();
  const offlineStatus = useOfflineStatus(query);

  function handleUnblock(user) {
    unblockUser.mutate(user.id, {
      onSuccess: () => showToast({ title: t('blocked.done', { name: user.display_name }) }),
      onError: showErrorToast,
    });
  }

  return (
    <Screen style={{ paddingBottom: insets.bottom }}>
      <GradientHeader title={t('account:rows.blockedUsers')} onBack={navigation.goBack} />
      <OfflineBanner {...offlineStatus} />
      <PagedList
        query={query}
        renderItem={({ item: user }) => (
          <BlockedUserCard
            user={user}
            isUnblocking={unblockUser.isPending && unblockUser.variables === user.id}
            onUnblock={() => handleUnblock(user)}
          />
        )}
        footer={
          <Text variant="secondary" align="center">
            {t('blocked.effect')}
          </Text>
        }
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            title={t('blocked.emptyTitle')}
            message={t('blocked.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

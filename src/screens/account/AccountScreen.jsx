import Backpack from 'lucide-react-native/icons/backpack';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AccountIdentity from '../../components/account/AccountIdentity';
import AccountRows from '../../components/account/AccountRows';
import ModeSwitchRow from '../../components/account/ModeSwitchRow';
import PublicPageRows from '../../components/account/PublicPageRows';
import SignedOutState from '../../components/account/SignedOutState';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import Card from '../../components/ui/Card';
import Text from '../../components/ui/Text';
import Button from '../../components/ui/controls/Button';
import GradientHeader from '../../components/ui/layout/GradientHeader';
import Screen from '../../components/ui/layout/Screen';
import ListRow from '../../components/ui/lists/ListRow';
import OfflineBanner from '../../components/ui/states/OfflineBanner';
import { useServices } from '../../hooks/device/services';
import { useOfflineStatus } from '../../hooks/device/useOfflineStatus';
import { useOpenPublicPage } from '../../hooks/device/useOpenPublicPage';
import { useUpdateCurrentUser } from '../../hooks/queries/accounts/account';
import {
  useCurrentUser,
  useRequireSignIn,
  useSignOut,
  useSwitchMode,
} from '../../hooks/queries/accounts/session';
import { useOtherModeInbox } from '../../hooks/queries/notifications/useInboxBadgeCount';
import { showErrorToast } from '../../lib/errorToast';
import { colors, layout, spacing } from '../../styles/theme';

function BecomeGuideRow() {
  const { t } = useTranslation('account');
  const updateUser = useUpdateCurrentUser();
  const switchMode = useSwitchMode();

  async function becomeGuide() {
    try {
      await updateUser.mutateAsync({ roles: ['client', 'guide'] });
      switchMode('guide');
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <ListRow
      icon={Backpack}
      tone="warning"
      title={t('mode.becomeGuide.title')}
      subtitle={t('mode.becomeGuide.hint')}
      trailing={
        updateUser.isPending ? <ActivityIndicator aria-hidden color={colors.primary} /> : null
      }
      disabled={updateUser.isPending}
      requiresNetwork
      onPress={becomeGuide}
    />
  );
}

/** The Account tab in client mode, and the stack screen `AccountSettings` in guide mode. */
export default function AccountScreen({ navigation, route }) {
  const { t } = useTranslation('account');
  const { version } = useServices().config;
  const insets = useSafeAreaInsets();
  const user = useCurrentUser();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const { requireSignIn } = useRequireSignIn();
  const signOut = useSignOut();
  const switchMode = useSwitchMode();
  const otherModeInbox = useOtherModeInbox();
  const openPublicPage = useOpenPublicPage();
  const offlineStatus = useOfflineStatus();
  const isTab = route.name === 'Account';
  const paddingBottom = spacing.lg + (isTab ? 0 : insets.bottom);

  return (
    <Screen>
      <GradientHeader title={t('title')} onBack={isTab ? undefined : navigation.goBack}>
        {user ? <AccountIdentity user={user} /> : null}
      </GradientHeader>
      <OfflineBanner {...offlineStatus} />
      <ScrollView contentContainerStyle={[layout.content, { paddingBottom }]}>
        {user ? (
          <>
            <Card variant="list">
              {user.roles.includes('guide') ? (
                <ModeSwitchRow {...otherModeInbox} onSwitch={switchMode} />
              ) : (
                <BecomeGuideRow />
              )}
            </Card>
            <AccountRows user={user} onOpen={navigation.navigate} />
          </>
        ) : (
          <SignedOutState routeName="Account" isCompact onSignIn={requireSignIn} />
        )}
        <PublicPageRows onOpenPage={openPublicPage} />
        {user ? (
          <>
            <Button
              variant="outline"
              icon={LogOut}
              label={t('signOut.action')}
              onPress={() => setIsSignOutOpen(true)}
            />
            <Button
              variant="plain"
              color={colors.danger}
              label={t('rows.deleteAccount')}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </>
        ) : null}
        <Text variant="caption" align="center">
          {t('version', { version })}
        </Text>
      </ScrollView>
      <ConfirmSheet
        isOpen={isSignOutOpen}
        onClose={() => setIsSignOutOpen(false)}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.action')}
        onConfirm={signOut}
      />
    </Screen>
  );
}

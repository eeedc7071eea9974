import Award from 'lucide-react-native/icons/award';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Eye from 'lucide-react-native/icons/eye';
import QrCode from 'lucide-react-native/icons/qr-code';
import Settings from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import AccountIdentity from '../../../components/account/AccountIdentity';
import ModeSwitchRow from '../../../components/account/ModeSwitchRow';
import Banner from '../../../components/ui/Banner';
import Card from '../../../components/ui/Card';
import PayoutsRow from '../../../components/payouts/PayoutsRow';
import ProfileHeader from '../../../components/guideProfile/ProfileHeader';
import SetupPrompt from '../../../components/guideSetup/SetupPrompt';
import Divider from '../../../components/ui/Divider';
import GradientHeader from '../../../components/ui/layout/GradientHeader';
import HeaderButton from '../../../components/ui/layout/HeaderButton';
import ListCard from '../../../components/ui/lists/ListCard';
import ListRow from '../../../components/ui/lists/ListRow';
import OfflineBanner from '../../../components/ui/states/OfflineBanner';
import PullToRefresh from '../../../components/ui/lists/PullToRefresh';
import QueryState from '../../../components/ui/states/QueryState';
import Screen from '../../../components/ui/layout/Screen';
import Skeleton from '../../../components/ui/states/Skeleton';
import { useOwnGuideProfile } from '../../../hooks/queries/catalog/guideProfile';
import { useCurrentUser, useSwitchMode } from '../../../hooks/queries/accounts/session';
import { useOtherModeInbox } from '../../../hooks/queries/notifications/useInboxBadgeCount';
import { useOfflineStatus } from '../../../hooks/device/useOfflineStatus';
import { layout, radius } from '../../../styles/theme';

const ICONS_BY_ROUTE = {
  Clients: Users,
  EditProfile: UserRoundPen,
  ShareLink: QrCode,
  ReviewInvites: Star,
  Endorse: Award,
  CalendarFeed: CalendarSync,
  AccountSettings: Settings,
};

const SKELETON = (
  <>
    <Skeleton height={128} borderRadius={radius.card} />
    <Skeleton height={256} borderRadius={radius.card} />
  </>
);

export default function ProfileScreen({ navigation }) {
  const { t } = useTranslation('catalog');
  const user = useCurrentUser();
  const profileQuery = useOwnGuideProfile();
  const profile = profileQuery.data;
  const offlineStatus = useOfflineStatus(profileQuery);
  const switchMode = useSwitchMode();
  const otherModeInbox = useOtherModeInbox();

  const createRow = (routeName) => ({
    icon: ICONS_BY_ROUTE[routeName],
    title: t(`profile.rows.${routeName}.title`),
    subtitle: t(`profile.rows.${routeName}.hint`),
    onPress: () => navigation.navigate(routeName),
  });

  function renderGuideRows() {
    return (
      <>
        {profile.is_hidden ? <Banner tone="warning" message={t('profile.hidden')} /> : null}
        <Card variant="list">
          <ListRow {...createRow('Clients')} />
          <Divider />
          <ListRow {...createRow('EditProfile')} />
          <Divider />
          <PayoutsRow
            status={profile.payout_status}
            onPress={() => navigation.navigate('Payouts')}
          />
        </Card>
        <ListCard rows={['ShareLink', 'ReviewInvites', 'Endorse', 'CalendarFeed'].map(createRow)} />
      </>
    );
  }

  const viewButton = (
    <HeaderButton
      icon={Eye}
      label={t('profile.view')}
      onPress={() => navigation.navigate('GuideProfile', { slug: profile.slug })}
    />
  );

  return (
    <Screen>
      <GradientHeader title={t('profile.title')} actions={profile ? viewButton : null}>
        {profile ? <ProfileHeader profile={profile} /> : <AccountIdentity user={user} />}
      </GradientHeader>
      <OfflineBanner {...offlineStatus} />
      <ScrollView
        contentContainerStyle={layout.content}
        refreshControl={profile ? <PullToRefresh onRefresh={profileQuery.refetch} /> : undefined}
      >
        {user.has_guide_profile ? (
          <QueryState query={profileQuery} skeleton={SKELETON} isCompact>
            {renderGuideRows}
          </QueryState>
        ) : (
          <SetupPrompt isCompact onStart={() => navigation.navigate('GuideSetup')} />
        )}
        <Card variant="list">
          <ListRow {...createRow('AccountSettings')} tone="neutral" />
          <Divider />
          <ModeSwitchRow {...otherModeInbox} onSwitch={switchMode} />
        </Card>
      </ScrollView>
    </Screen>
  );
}

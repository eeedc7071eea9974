import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import SetupPrompt from '../../../components/guideSetup/SetupPrompt';
import OwnPackageRow from '../../../components/packageList/OwnPackageRow';
import Banner from '../../../components/ui/Banner';
import Button from '../../../components/ui/controls/Button';
import FloatingButton from '../../../components/ui/controls/FloatingButton';
import GradientHeader from '../../../components/ui/layout/GradientHeader';
import Screen from '../../../components/ui/layout/Screen';
import PagedList from '../../../components/ui/lists/PagedList';
import EmptyState from '../../../components/ui/states/EmptyState';
import OfflineBanner from '../../../components/ui/states/OfflineBanner';
import { useOfflineStatus } from '../../../hooks/device/useOfflineStatus';
import { useCurrentUser } from '../../../hooks/queries/accounts/session';
import { useOwnGuideProfile } from '../../../hooks/queries/catalog/guideProfile';
import { useOwnPackages } from '../../../hooks/queries/catalog/packages';
import { styles } from '../../../styles/screens/guide/catalog/PackagesScreen.styles';

function PayoutsBanner({ status, onOpen }) {
  const { t } = useTranslation('catalog');
  const isUnavailable = status === 'unavailable';
  return (
    <Banner
      tone="warning"
      title={t('packages.payoutsTitle')}
      message={t(isUnavailable ? 'packages.payoutsUnavailableMessage' : 'packages.payoutsMessage')}
      actionLabel={t(
        isUnavailable ? 'packages.payoutsUnavailableAction' : 'packages.payoutsAction',
      )}
      onAction={onOpen}
    />
  );
}

export default function PackagesScreen({ navigation }) {
  const { t } = useTranslation('catalog');
  const hasProfile = useCurrentUser().has_guide_profile;
  const profile = useOwnGuideProfile().data;
  const packagesQuery = useOwnPackages();
  const offlineStatus = useOfflineStatus(packagesQuery);
  const hasPackages = packagesQuery.items.length > 0;
  const needsPayouts = hasPackages && profile?.payouts_enabled === false;

  const newButtonProps = {
    icon: Plus,
    label: t('packages.new'),
    disabled: offlineStatus.isOffline,
    onPress: () => navigation.navigate('PackageEditor'),
  };

  function renderPackage({ item }) {
    const openEditor = () => navigation.navigate('PackageEditor', { packageId: item.id });
    return <OwnPackageRow tripPackage={item} onPress={openEditor} />;
  }

  return (
    <Screen>
      <GradientHeader title={t('packages.title')} />
      <OfflineBanner {...offlineStatus} />
      {hasProfile ? (
        <PagedList
          query={packagesQuery}
          renderItem={renderPackage}
          contentContainerStyle={hasPackages ? styles.list : null}
          ListHeaderComponent={
            needsPayouts ? (
              <PayoutsBanner
                status={profile.payout_status}
                onOpen={() => navigation.navigate('Payouts')}
              />
            ) : null
          }
          emptyState={
            <EmptyState
              title={t('packages.emptyTitle')}
              message={t('packages.emptyMessage')}
              action={<Button variant="accent" {...newButtonProps} />}
            />
          }
        />
      ) : (
        <SetupPrompt onStart={() => navigation.navigate('GuideSetup')} />
      )}
      {hasPackages ? <FloatingButton {...newButtonProps} /> : null}
    </Screen>
  );
}

import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import Banner from '../../components/Banner';
import Button from '../../components/Button';
import OwnPackageRow from '../../components/catalog/OwnPackageRow';
import SetupPrompt from '../../components/catalog/SetupPrompt';
import EmptyState from '../../components/EmptyState';
import FloatingButton from '../../components/FloatingButton';
import GradientHeader from '../../components/GradientHeader';
import OfflineBanner from '../../components/OfflineBanner';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { useOwnGuideProfile } from '../../hooks/guideProfile';
import { useOwnPackages } from '../../hooks/packages';
import { useCurrentUser } from '../../hooks/session';
import { useOfflineStatus } from '../../hooks/useOfflineStatus';
import { styles } from '../../styles/screens/guide/PackagesScreen.styles';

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

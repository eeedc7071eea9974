import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import SetupPrompt from '../../../components/guideSetup/SetupPrompt';
import PayoutStatus from '../../../components/payouts/PayoutStatus';
import Button from '../../../components/ui/controls/Button';
import BottomBar from '../../../components/ui/layout/BottomBar';
import GradientHeader from '../../../components/ui/layout/GradientHeader';
import Screen from '../../../components/ui/layout/Screen';
import WebPageFrame from '../../../components/ui/layout/WebPageFrame';
import PullToRefresh from '../../../components/ui/lists/PullToRefresh';
import ErrorBanner from '../../../components/ui/states/ErrorBanner';
import OfflineBanner from '../../../components/ui/states/OfflineBanner';
import QueryState from '../../../components/ui/states/QueryState';
import SkeletonStack from '../../../components/ui/states/SkeletonStack';
import { useOfflineStatus } from '../../../hooks/device/useOfflineStatus';
import { useCurrentUser } from '../../../hooks/queries/accounts/session';
import { useOwnGuideProfile } from '../../../hooks/queries/catalog/guideProfile';
import { usePayoutOnboarding } from '../../../hooks/queries/payments/usePayoutOnboarding';
import { layout } from '../../../styles/theme';

const SKELETON = <SkeletonStack blocks={[180, 240]} />;
const CONNECTABLE_STATUSES = ['not_started', 'incomplete'];

function PayoutActions({ status, onboarding, isSetupStep, onClose }) {
  const { t } = useTranslation('catalog');

  if (!CONNECTABLE_STATUSES.includes(status)) {
    return <Button label={t('actions.done')} onPress={onClose} />;
  }
  return (
    <>
      <ErrorBanner error={onboarding.error} />
      <Button
        variant="accent"
        label={t(`payouts.${status}.action`)}
        isLoading={onboarding.isPending}
        requiresNetwork
        onPress={onboarding.startOnboarding}
      />
      {isSetupStep ? (
        <Button variant="plain" isSmall label={t('payouts.later')} onPress={onClose} />
      ) : null}
    </>
  );
}

/** With the param `isSetupStep`, this is the second step of Guide Setup. */
export default function PayoutsScreen({ navigation, route }) {
  const { t } = useTranslation('catalog');
  const isSetupStep = Boolean(route.params?.isSetupStep);
  const hasProfile = useCurrentUser().has_guide_profile;
  const profileQuery = useOwnGuideProfile();
  const onboarding = usePayoutOnboarding(profileQuery);
  const offlineStatus = useOfflineStatus(profileQuery);

  // Going back from the provider's page returns to the status, not to the previous screen.
  usePreventRemove(onboarding.page !== null, onboarding.finishOnboarding);

  function renderStatus({ payout_status: status }) {
    return (
      <>
        <ScrollView
          contentContainerStyle={layout.content}
          refreshControl={<PullToRefresh onRefresh={profileQuery.refetch} />}
        >
          <PayoutStatus status={status} />
        </ScrollView>
        <BottomBar>
          <PayoutActions
            status={status}
            onboarding={onboarding}
            isSetupStep={isSetupStep}
            onClose={() => navigation.goBack()}
          />
        </BottomBar>
      </>
    );
  }

  function renderContent() {
    if (!hasProfile) return <SetupPrompt onStart={() => navigation.replace('GuideSetup')} />;
    if (!onboarding.page)
      return (
        <QueryState query={profileQuery} skeleton={SKELETON}>
          {renderStatus}
        </QueryState>
      );
    return (
      <WebPageFrame
        {...onboarding.page}
        label={t('payouts.pageLabel')}
        errorMessage={t('payouts.pageFailed')}
        onReturn={onboarding.finishOnboarding}
      />
    );
  }

  return (
    <Screen>
      <GradientHeader
        title={t(isSetupStep ? 'setup.title' : 'payouts.title')}
        subtitle={isSetupStep ? t('setup.payoutsSubtitle') : undefined}
        onBack={navigation.goBack}
      />
      <OfflineBanner {...offlineStatus} />
      {renderContent()}
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import CalendarFeedIntro from '../../../components/calendarFeed/CalendarFeedIntro';
import CalendarFeedLink from '../../../components/calendarFeed/CalendarFeedLink';
import CalendarFeedSettings from '../../../components/calendarFeed/CalendarFeedSettings';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import Button from '../../../components/ui/controls/Button';
import BottomBar from '../../../components/ui/layout/BottomBar';
import GradientHeader from '../../../components/ui/layout/GradientHeader';
import Screen from '../../../components/ui/layout/Screen';
import ErrorBanner from '../../../components/ui/states/ErrorBanner';
import OfflineBanner from '../../../components/ui/states/OfflineBanner';
import QueryState from '../../../components/ui/states/QueryState';
import SkeletonStack from '../../../components/ui/states/SkeletonStack';
import { useServices } from '../../../hooks/device/services';
import { useOfflineStatus } from '../../../hooks/device/useOfflineStatus';
import {
  useCalendarFeed,
  useCreateCalendarFeed,
  useRevokeCalendarFeed,
} from '../../../hooks/queries/schedule/calendarFeed';
import { useOpenSheet } from '../../../hooks/ui/useOpenSheet';
import { showToast } from '../../../lib/toast';
import { layout, spacing } from '../../../styles/theme';

// The introduction and the link.
const SKELETON = <SkeletonStack blocks={[200, 120]} />;

export default function CalendarFeedScreen({ navigation }) {
  const { t } = useTranslation('notifications');
  const { clipboard, links } = useServices();
  const insets = useSafeAreaInsets();
  const query = useCalendarFeed();
  const createFeed = useCreateCalendarFeed();
  const revokeFeed = useRevokeCalendarFeed();
  const offlineStatus = useOfflineStatus(query);
  const { openSheet, closeSheet, getSheetProps } = useOpenSheet();
  const url = createFeed.data?.url;

  async function copyUrl() {
    await clipboard.copyText(url);
    showToast({ title: t('feed.copied') });
  }

  function openCalendarApp(subscriptionUrl) {
    links
      .openUrl(subscriptionUrl)
      .catch(() => showToast({ type: 'error', title: t('feed.openFailed') }));
  }

  function renderSheet(name, mutation) {
    return (
      <ConfirmSheet
        isDestructive={name === 'revoke'}
        title={t(`feed.${name}.title`)}
        message={t(`feed.${name}.message`)}
        confirmLabel={t(`feed.${name}.confirm`)}
        mutation={mutation}
        onConfirm={() => mutation.mutate(undefined, { onSuccess: closeSheet })}
        {...getSheetProps(name)}
      />
    );
  }

  function renderEnabledFeed(feed) {
    return (
      <ScrollView
        contentContainerStyle={[layout.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <CalendarFeedSettings
          feed={feed}
          onReplace={() => openSheet('replace')}
          onRevoke={() => openSheet('revoke')}
        >
          {url ? <CalendarFeedLink url={url} onCopy={copyUrl} onOpenUrl={openCalendarApp} /> : null}
        </CalendarFeedSettings>
      </ScrollView>
    );
  }

  function renderIntro() {
    return (
      <>
        <ScrollView contentContainerStyle={layout.content}>
          <CalendarFeedIntro />
        </ScrollView>
        <BottomBar>
          <ErrorBanner error={createFeed.error} />
          <Button
            variant="accent"
            label={t('feed.create')}
            isLoading={createFeed.isPending}
            requiresNetwork
            onPress={() => createFeed.mutate()}
          />
        </BottomBar>
      </>
    );
  }

  return (
    <Screen>
      <GradientHeader title={t('feed.title')} onBack={navigation.goBack} />
      <OfflineBanner {...offlineStatus} />
      <QueryState query={query} skeleton={SKELETON}>
        {(feed) => (feed.is_enabled ? renderEnabledFeed(feed) : renderIntro())}
      </QueryState>
      {renderSheet('replace', createFeed)}
      {renderSheet('revoke', revokeFeed)}
    </Screen>
  );
}

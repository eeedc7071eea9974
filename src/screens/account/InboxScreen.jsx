import CheckCheck from 'lucide-react-native/icons/check-check';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import ConversationList from '../../components/messages/ConversationList';
import NotificationList from '../../components/notifications/NotificationList';
import OtherModeBanner from '../../components/notifications/OtherModeBanner';
import RequestList from '../../components/requests/RequestList';
import SegmentedControl from '../../components/ui/controls/SegmentedControl';
import GradientHeader from '../../components/ui/layout/GradientHeader';
import HeaderButton from '../../components/ui/layout/HeaderButton';
import Screen from '../../components/ui/layout/Screen';
import OfflineBanner from '../../components/ui/states/OfflineBanner';
import { usePushPrompt } from '../../hooks/device/pushPermission';
import { useOfflineStatus } from '../../hooks/device/useOfflineStatus';
import { useMode, useSwitchMode } from '../../hooks/queries/accounts/session';
import { usePendingRequests } from '../../hooks/queries/bookings/requests';
import { useOpenHandovers } from '../../hooks/queries/handovers/handovers';
import { useConversations } from '../../hooks/queries/messages/conversations';
import {
  useInboxCounts,
  useMarkAllNotificationsRead,
  useMarkNotificationRead,
  useNotifications,
} from '../../hooks/queries/notifications/notifications';
import { useOtherModeInbox } from '../../hooks/queries/notifications/useInboxBadgeCount';
import { useInboxSection } from '../../hooks/ui/useInboxSection';
import { useIsNarrowScreen } from '../../hooks/ui/useIsNarrowScreen';
import { showErrorToast } from '../../lib/errorToast';
import { formatBadgeCount, getSectionCount, INBOX_SECTIONS } from '../../lib/notifications/inbox';
import { getNotificationRoute } from '../../lib/notifications/routes';

const EMPTY_ACTION_ROUTES = { client: 'Explore', guide: 'ShareLink' };

function RequestSection({ navigation }) {
  const requests = usePendingRequests();
  const handoversQuery = useOpenHandovers();
  const offlineStatus = useOfflineStatus(requests.query);

  return (
    <>
      <OfflineBanner {...offlineStatus} />
      <RequestList
        {...requests}
        handoversQuery={handoversQuery}
        onOpenHandover={(handoverId) => navigation.navigate('Handover', { handoverId })}
        onOpen={(bookingId) => navigation.navigate('GuideBooking', { bookingId })}
        onShareLink={() => navigation.navigate('ShareLink')}
      />
    </>
  );
}

function MessageSection({ navigation, mode }) {
  const query = useConversations(mode);
  const offlineStatus = useOfflineStatus(query);

  const openConversation = useCallback(
    ({ id }) => navigation.navigate('Conversation', { conversationId: id }),
    [navigation],
  );

  return (
    <>
      <OfflineBanner {...offlineStatus} />
      <ConversationList
        query={query}
        mode={mode}
        onOpen={openConversation}
        onEmptyAction={() => navigation.navigate(EMPTY_ACTION_ROUTES[mode])}
      />
    </>
  );
}

function NotificationSection({ navigation, mode }) {
  const query = useNotifications();
  const pushPrompt = usePushPrompt();
  const offlineStatus = useOfflineStatus(query);
  const { mutate: markRead } = useMarkNotificationRead();

  const openNotification = useCallback(
    (notification) => {
      if (!notification.is_read) markRead(notification.id);
      const route = getNotificationRoute(notification);
      if (route) navigation.navigate(route.name, route.params);
    },
    [markRead, navigation],
  );

  return (
    <>
      <OfflineBanner {...offlineStatus} />
      <NotificationList
        query={query}
        pushPrompt={pushPrompt}
        mode={mode}
        onOpen={openNotification}
        onEmptyAction={() => navigation.navigate(EMPTY_ACTION_ROUTES[mode])}
      />
    </>
  );
}

const SECTION_COMPONENTS = {
  requests: RequestSection,
  messages: MessageSection,
  notifications: NotificationSection,
};

export default function InboxScreen({ navigation }) {
  const { t } = useTranslation('notifications');
  const mode = useMode();
  const switchMode = useSwitchMode();
  const isNarrowScreen = useIsNarrowScreen();
  const countsQuery = useInboxCounts(mode);
  const otherModeInbox = useOtherModeInbox();
  const markAllRead = useMarkAllNotificationsRead();
  const { section, selectSection } = useInboxSection(mode, countsQuery);
  const counts = countsQuery.data;
  const Section = SECTION_COMPONENTS[section];

  function createSectionOption(value) {
    const label = t(`inbox.sections.${value}`);
    const count = getSectionCount(counts, value);
    if (count === 0) return { value, label };
    const labelWithCount = t('inbox.sectionWithCount', {
      title: label,
      badge: formatBadgeCount(count),
    });
    return isNarrowScreen
      ? { value, label, count, accessibleName: labelWithCount }
      : { value, label: labelWithCount };
  }

  return (
    <Screen>
      <GradientHeader
        title={t('inbox.title')}
        actions={
          section === 'notifications' && counts?.unread_count > 0 ? (
            <HeaderButton
              icon={CheckCheck}
              label={t('inbox.markAllRead')}
              requiresNetwork
              onPress={() => markAllRead.mutate(mode, { onError: showErrorToast })}
            />
          ) : null
        }
      >
        <SegmentedControl
          isOnHeader
          label={t('inbox.title')}
          value={section}
          options={INBOX_SECTIONS[mode].map(createSectionOption)}
          onChange={selectSection}
        />
      </GradientHeader>
      <OtherModeBanner
        {...otherModeInbox}
        onSwitch={() => switchMode(otherModeInbox.mode, 'Inbox')}
      />
      <Section navigation={navigation} mode={mode} />
    </Screen>
  );
}

import CheckCheck from 'lucide-react-native/icons/check-check';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import RequestList from '../../components/requests/RequestList';
import GradientHeader from '../../components/ui/layout/GradientHeader';
import HeaderButton from '../../components/ui/layout/HeaderButton';
import NotificationList from '../../components/notifications/NotificationList';
import OfflineBanner from '../../components/ui/states/OfflineBanner';
import Screen from '../../components/ui/layout/Screen';
import SegmentedControl from '../../components/ui/SegmentedControl';
import {
  useInboxCounts,
  useMarkAllNotificationsRead,
  useMarkNotificationRead,
  useNotifications,
} from '../../hooks/queries/notifications/notifications';
import { usePushPrompt } from '../../hooks/device/pushPermission';
import { usePendingRequests } from '../../hooks/queries/bookings/requests';
import { useMode } from '../../hooks/queries/accounts/session';
import { useOfflineStatus } from '../../hooks/device/useOfflineStatus';
import { showErrorToast } from '../../lib/errorToast';
import { getNotificationRoute } from '../../lib/notifications';
import { formatBadgeCount, getUrgentInboxSection } from '../../lib/notifications/inbox';

function RequestSection({ navigation }) {
  const requests = usePendingRequests();
  const offlineStatus = useOfflineStatus(requests.query);

  return (
    <>
      <OfflineBanner {...offlineStatus} />
      <RequestList
        {...requests}
        onOpen={(bookingId) => navigation.navigate('GuideBooking', { bookingId })}
        onShareLink={() => navigation.navigate('ShareLink')}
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
        onEmptyAction={() => navigation.navigate(mode === 'guide' ? 'ShareLink' : 'Explore')}
      />
    </>
  );
}

/** `route.params.section` is 'requests' or 'notifications'. Client mode has only the latter. */
export default function InboxScreen({ navigation, route }) {
  const { t } = useTranslation('notifications');
  const mode = useMode();
  const counts = useInboxCounts();
  const markAllRead = useMarkAllNotificationsRead();
  const [initialSection] = useState(() => getUrgentInboxSection(counts));
  const section = mode === 'guide' ? (route.params?.section ?? initialSection) : 'notifications';

  useEffect(
    () =>
      navigation.addListener('tabPress', () =>
        navigation.setParams({ section: getUrgentInboxSection(counts) }),
      ),
    [navigation, counts],
  );

  function createSectionOption(value, count) {
    const title = t(`inbox.sections.${value}`);
    const labelWithCount = t('inbox.sectionWithCount', { title, badge: formatBadgeCount(count) });
    return { value, label: count > 0 ? labelWithCount : title };
  }

  function handleMarkAllRead() {
    markAllRead.mutate(undefined, {
      onError: showErrorToast,
    });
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
              onPress={handleMarkAllRead}
            />
          ) : null
        }
      >
        {mode === 'guide' ? (
          <SegmentedControl
            isOnHeader
            label={t('inbox.title')}
            value={section}
            options={[
              createSectionOption('requests', counts?.pending_request_count),
              createSectionOption('notifications', counts?.unread_count),
            ]}
            onChange={(value) => navigation.setParams({ section: value })}
          />
        ) : null}
      </GradientHeader>
      {section === 'notifications' ? (
        <NotificationSection navigation={navigation} mode={mode} />
      ) : (
        <RequestSection navigation={navigation} />
      )}
    </Screen>
  );
}

import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Star from 'lucide-react-native/icons/star';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatTimeAgo } from '../../lib/format/dates';
import { styles } from '../../styles/components/notifications/NotificationCard.styles';
import Card from '../ui/Card';
import IconTile from '../ui/IconTile';
import Text from '../ui/Text';

const ICONS_BY_TYPE = {
  booking_confirmed: { icon: CalendarCheck, tone: 'success' },
  booking_requested: { icon: Hourglass, tone: 'warning' },
  booking_rescheduled: { icon: CalendarClock, tone: 'warning' },
  booking_cancelled: { icon: CalendarX, tone: 'danger' },
  booking_reminder: { icon: AlarmClock, tone: 'success' },
  request_declined: { icon: CalendarX, tone: 'danger' },
  request_expired: { icon: Hourglass, tone: 'neutral' },
  request_expiring: { icon: AlarmClock, tone: 'warning' },
  request_withdrawn: { icon: CalendarX, tone: 'neutral' },
  payment_failed: { icon: CircleAlert, tone: 'danger' },
  refund_succeeded: { icon: Undo2, tone: 'success' },
  refund_failed: { icon: CircleAlert, tone: 'danger' },
  guide_message: { icon: MessageCircle, tone: 'success' },
  review_prompt: { icon: Star, tone: 'warning' },
  review_received: { icon: Star, tone: 'warning' },
  review_replied: { icon: MessageCircle, tone: 'success' },
};

// A newer server can send a type that this version of the app does not know.
const DEFAULT_ICON = { icon: Bell, tone: 'neutral' };

/** Props: `notification`, and `onPress(notification)`. */
function NotificationCard({ notification, onPress }) {
  const { t } = useTranslation('notifications');
  const { type, title, body, is_read: isRead } = notification;
  const timeAgo = formatTimeAgo(notification.created_at);

  return (
    <Card
      aria-label={t(isRead ? 'inbox.readLabel' : 'inbox.unreadLabel', { title, body, timeAgo })}
      onPress={() => onPress(notification)}
      style={[styles.card, !isRead && styles.unreadCard]}
    >
      <IconTile {...(ICONS_BY_TYPE[type] ?? DEFAULT_ICON)} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong" tone={isRead ? 'body' : 'default'} style={styles.title}>
            {title}
          </Text>
          {isRead ? null : <View style={styles.unreadDot} />}
        </View>
        <Text variant="secondary">{body}</Text>
        <Text variant={isRead ? 'caption' : 'captionStrong'} tone={isRead ? 'secondary' : 'accent'}>
          {timeAgo}
        </Text>
      </View>
    </Card>
  );
}

export default memo(NotificationCard);

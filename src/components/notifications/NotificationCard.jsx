import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatTimeAgo } from '../../lib/format/dates';
import { getNotificationIcon } from '../../lib/notifications/icons';
import { styles } from '../../styles/components/notifications/NotificationCard.styles';
import Card from '../ui/Card';
import IconTile from '../ui/IconTile';
import Text from '../ui/Text';

const HANDOVER_LINE_COUNT = 4;

/** Props: `notification`, and `onPress(notification)`. */
function NotificationCard({ notification, onPress }) {
  const { t } = useTranslation('notifications');
  const { title, body, is_read: isRead } = notification;
  // The screen that a handover's notification opens states all of its terms.
  const maxLineCount = notification.target === 'handover' ? HANDOVER_LINE_COUNT : undefined;
  const timeAgo = formatTimeAgo(notification.created_at);

  return (
    <Card
      aria-label={t(isRead ? 'inbox.readLabel' : 'inbox.unreadLabel', { title, body, timeAgo })}
      onPress={() => onPress(notification)}
      style={[styles.card, !isRead && styles.unreadCard]}
    >
      <IconTile {...getNotificationIcon(notification)} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong" tone={isRead ? 'body' : 'default'} style={styles.title}>
            {title}
          </Text>
          {isRead ? null : <View style={styles.unreadDot} />}
        </View>
        <Text variant="secondary" numberOfLines={maxLineCount}>
          {body}
        </Text>
        <Text variant={isRead ? 'caption' : 'captionStrong'} tone={isRead ? 'secondary' : 'accent'}>
          {timeAgo}
        </Text>
      </View>
    </Card>
  );
}

export default memo(NotificationCard);

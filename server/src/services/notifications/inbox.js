import { createNotFoundError } from '../../domain/errors.js';
import { listHandoverActions } from '../../domain/handovers/handovers.js';
import { createPage, decodeCursor } from '../../domain/pagination.js';
import { listOpenReceivedHandovers } from '../../queries/handovers/handovers.js';
import { countUnreadMessages } from '../../queries/messages/messages.js';
import { replaceDeviceToken } from '../../queries/notifications/deviceTokens.js';
import {
  countInboxItems,
  listUserNotifications,
  setAllNotificationsRead,
  setNotificationRead,
} from '../../queries/notifications/notifications.js';
import { NOTIFICATION_TYPES } from '../../views/notifications/index.js';
import { renderNotificationText } from '../../views/notifications/text.js';

function serializeNotification(notification) {
  const { title, body } = renderNotificationText(notification);
  return {
    id: notification.id,
    type: notification.type,
    title,
    body,
    booking_id: notification.booking_id,
    role: notification.recipient_role,
    target: 'booking',
    ...NOTIFICATION_TYPES[notification.type].getTarget?.(notification),
    guide_slug: notification.guide_slug,
    is_read: notification.is_read,
    created_at: notification.created_at,
  };
}

export async function listNotifications({ database }, user, { role, cursor, limit }) {
  const [beforeSequenceNumber] = decodeCursor(cursor, ['integer']);
  const rows = await listUserNotifications(database, user.id, {
    role,
    beforeSequenceNumber,
    limit: limit + 1,
  });
  return createPage(rows, limit, {
    getCursorValues: (row) => [row.sequence_number],
    serializeRow: serializeNotification,
  });
}

async function listPendingHandoverIds(database, userId, now) {
  return (await listOpenReceivedHandovers(database, userId))
    .filter((handover) => listHandoverActions(handover, 'receiver', now).includes('accept'))
    .map((handover) => handover.id);
}

export async function getInboxCounts({ database, clock }, user, { role }) {
  const now = clock.now();
  const handoverIds = role === 'client' ? [] : await listPendingHandoverIds(database, user.id, now);
  return {
    ...(await countInboxItems(database, user.id, { role, handoverIds, now })),
    pending_handover_count: handoverIds.length,
    unread_message_count: await countUnreadMessages(database, user.id, role),
  };
}

export async function markNotificationRead({ database, clock }, user, notificationId) {
  const isFound = await setNotificationRead(database, user.id, notificationId, clock.now());
  if (!isFound) throw createNotFoundError('notification', notificationId);
}

export function markAllNotificationsRead({ database, clock }, user, { role }) {
  return setAllNotificationsRead(database, user.id, { role, now: clock.now() });
}

export function registerDeviceToken({ database }, user, { token, platform }) {
  const sessionTokenHash = user.session_token_hash;
  return replaceDeviceToken(database, { token, platform, userId: user.id, sessionTokenHash });
}

import {
  getInboxCounts,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
  registerDeviceToken,
} from '../../services/notifications/inbox.js';

export function addNotificationRoutes(router, context) {
  router.get('/me/notifications', async (req, res) => {
    res.json(await listNotifications(context, req.user, req.query));
  });

  router.get('/me/inbox-counts', async (req, res) => {
    res.json(await getInboxCounts(context, req.user, req.query));
  });

  router.post('/me/notifications/read', async (req, res) => {
    await markAllNotificationsRead(context, req.user, req.query);
    res.status(204).end();
  });

  router.post('/me/notifications/:id/read', async (req, res) => {
    await markNotificationRead(context, req.user, req.params.id);
    res.status(204).end();
  });

  router.put('/me/device-token', async (req, res) => {
    await registerDeviceToken(context, req.user, req.body);
    res.status(204).end();
  });
}

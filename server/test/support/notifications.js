/** Newest first. */
export async function listNotifications(user) {
  return (await user.api.get('/me/notifications').expect(200)).body.items;
}

export async function listNotificationsOfType(user, type) {
  return (await listNotifications(user)).filter((notification) => notification.type === type);
}

/** Delivers what is queued, and returns the newest email to `address`. */
export async function receiveEmail(server, address) {
  await server.runQueuedJobs();
  return server.mailbox.listMessages(address)[0];
}

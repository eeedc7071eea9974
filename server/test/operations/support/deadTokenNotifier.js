// An operator's notifier whose push service reports every token as unregistered.

export default function createNotifier({ listDeviceTokens, deleteDeviceToken }) {
  return {
    async send(userId) {
      for (const { token } of await listDeviceTokens(userId)) await deleteDeviceToken(token);
    },
  };
}

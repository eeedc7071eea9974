function subscribeToWindowEvent(eventName, listener) {
  const handleEvent = () => listener();
  window.addEventListener(eventName, handleEvent);
  return () => window.removeEventListener(eventName, handleEvent);
}

// Like the phone, the fake keeps a tap that arrives while the app is still starting.
let hasPendingTap = false;
subscribeToWindowEvent('preview:pushTap', () => (hasPendingTap = true));

function subscribeToTaps(listener) {
  function handleTap() {
    hasPendingTap = false;
    listener();
  }
  if (hasPendingTap) handleTap();
  return subscribeToWindowEvent('preview:pushTap', handleTap);
}

/**
 * Grants the permission unless `localStorage['preview.pushAnswer']` holds another status. The window
 * events `preview:pushTap` and `preview:pushMessage` simulate a notification.
 */
export const fakePush = {
  getPermissionStatus: async () => localStorage.getItem('preview.pushStatus') ?? 'undetermined',

  async requestPermission() {
    const status = localStorage.getItem('preview.pushAnswer') ?? 'granted';
    localStorage.setItem('preview.pushStatus', status);
    return status;
  },

  getDeviceToken: async () => ({ platform: 'ios', token: 'preview-device-token' }),
  unregister: async () => {},
  subscribeToTaps,
  subscribeToMessages: (listener) => subscribeToWindowEvent('preview:pushMessage', listener),
};

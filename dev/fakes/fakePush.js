function subscribeToWindowEvent(eventName, listener) {
  const handleEvent = () => listener();
  window.addEventListener(eventName, handleEvent);
  return () => window.removeEventListener(eventName, handleEvent);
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
  subscribeToTaps: (listener) => subscribeToWindowEvent('preview:pushTap', listener),
  subscribeToMessages: (listener) => subscribeToWindowEvent('preview:pushMessage', listener),
};

const STATUS_BY_BROWSER_STATE = { prompt: 'undetermined', granted: 'granted', denied: 'blocked' };

function getPosition() {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      reject,
      { timeout: 10_000, maximumAge: 60_000 },
    );
  });
}

/** Uses the browser's geolocation, which Playwright can grant or deny. */
export const fakeLocation = {
  getPosition,

  async getPermissionStatus() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return STATUS_BY_BROWSER_STATE[state];
  },

  async requestPermission() {
    try {
      await getPosition();
      return 'granted';
    } catch (error) {
      return error.code === error.PERMISSION_DENIED ? 'blocked' : 'granted';
    }
  },
};

import { makeRedirectUri } from 'expo-auth-session';
import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';

const getReturnUrl = () => makeRedirectUri({ scheme: 'trailhand', path: 'return' });

/** The system browser, presented above the app. */
export const browser = {
  openPage: (url) => openBrowserAsync(url),

  /**
   * Opens `url` and resolves when the page redirects to `trailhand://return` or the user closes it.
   * Neither result proves what happened on the page: read the state from the API afterwards.
   */
  openFlow: (url) => openAuthSessionAsync(url, getReturnUrl()),
};

import { Linking } from 'react-native';

import { getTabsRouteName } from '../lib/navigationState';

/** Returns React Navigation's link options. The tabs of `mode` lie under a linked screen. */
export function createLinkingOptions({ apiUrl, mode }) {
  return {
    prefixes: ['trailhand://', apiUrl].filter(Boolean),
    // The default drops the launch link when it takes over 150 ms to read, as on a slow cold start.
    getInitialURL: () => Linking.getInitialURL(),
    config: {
      initialRouteName: getTabsRouteName(mode),
      screens: {
        GuideProfile: 'g/:slug',
        PackageDetail: 'p/:packageId',
        WriteReview: 'r/:inviteToken',
        ClientBooking: 'b/:bookingId',
      },
    },
  };
}

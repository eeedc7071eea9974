import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act } from '@testing-library/react-native';
import { View } from 'react-native';

import { connectServices } from '../../src/hooks/device/useAppStartup';
import { createStackState } from '../../src/lib/navigationState';
import AppProviders from '../../src/navigation/AppProviders';
import { useSessionStore } from '../../src/stores/sessionStore';
import { createTestQueryClient } from './createTestQueryClient';
import { createFakeServices } from './fakeServices';
import { renderWithTextCheck } from './renderWithTextCheck';
import { stubApi } from './stubApi';
import { CLIENT_USER } from './users';

const Stack = createNativeStackNavigator();

function PreviousScreen() {
  return <View testID="previous-screen" />;
}

/**
 * Renders `Screen` with the app's providers, above a route named `Previous`. Await the result.
 *
 * @param {object} [options]
 * @param {object} [options.params] The route's params.
 * @param {object | null} [options.user] `CLIENT_USER` by default; null for a visitor.
 * @param {'client' | 'guide'} [options.mode] `guide` by default when `user` has a guide profile.
 * @param {object} [options.api] The stubs for `stubApi`.
 * @param {object} [options.services] The overrides for `createFakeServices`.
 * @param {boolean} [options.isOnline]
 */
export async function renderScreen(Screen, options = {}) {
  const { params, user = CLIENT_USER, api = {}, isOnline } = options;
  const mode = options.mode ?? (user?.has_guide_profile ? 'guide' : 'client');
  const services = createFakeServices({ overrides: options.services, isOnline });
  const requests = stubApi(api);
  const queryClient = createTestQueryClient();
  const navigation = createNavigationContainerRef();
  const navigationActions = [];

  useSessionStore.setState({ user, mode, token: user ? 'session-token' : null, isExpired: false });
  connectServices(services);
  renderWithTextCheck(
    <AppProviders services={services} queryClient={queryClient}>
      <NavigationContainer
        ref={navigation}
        initialState={createStackState([{ name: 'Previous' }, { name: 'Subject', params }])}
        onUnhandledAction={(action) => navigationActions.push(action)}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Previous" component={PreviousScreen} />
          <Stack.Screen name="Subject" component={Screen} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  await act(async () => {});

  return {
    services,
    queryClient,
    requests,
    /** Returns the requests to a route such as `'POST /bookings'`. */
    getRequests: (route) => requests.filter((request) => request.route === route),
    /** Returns `{ name, params }` of the last route that the screen opened. */
    getLastNavigation() {
      const payload = navigationActions.at(-1)?.payload;
      const route = payload?.routes?.at(-1) ?? payload;
      return route && { name: route.name, params: route.params };
    },
    hasGoneBack: () => navigation.getCurrentRoute().name === 'Previous',
  };
}

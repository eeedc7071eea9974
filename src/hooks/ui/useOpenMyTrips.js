import { useNavigation } from '@react-navigation/native';

import { createStackState, getTabsRouteName } from '../../lib/navigationState';
import { useSessionStore } from '../../stores/sessionStore';

/**
 * Returns a function that replaces the stack with My Trips and its `screenRoutes`. A guide who
 * books a trip is a client from then on.
 */
export function useOpenMyTrips() {
  const navigation = useNavigation();
  return function openMyTrips(...screenRoutes) {
    useSessionStore.getState().setMode('client');
    const tabsRoute = { name: getTabsRouteName('client'), params: { screen: 'MyTrips' } };
    navigation.reset(createStackState([tabsRoute, ...screenRoutes]));
  };
}

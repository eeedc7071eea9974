import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { createStackState, getHomeRoutes } from '../../../lib/navigationState';
import { deleteOfflineCopy } from '../../../lib/cache/offlineCopy';
import { revokeSession } from '../../../lib/sessionRevocation';
import { useOutboxStore } from '../../../stores/outboxStore';
import { TOKEN_STORAGE_KEY, useSessionStore } from '../../../stores/sessionStore';
import { useServices } from '../../device/services';

/** Returns the signed-in user, or null. Invalidating the query key `['me']` refreshes it. */
export function useCurrentUser() {
  return useSessionStore((state) => state.user);
}

export function useIsSignedIn() {
  return useSessionStore((state) => state.user !== null);
}

/** @returns {'client' | 'guide'} */
export function useMode() {
  return useSessionStore((state) => state.mode ?? 'client');
}

/** Returns `switchMode(mode, tabName?)`, which remembers `mode` and replaces the stack with its tabs. */
export function useSwitchMode() {
  const navigation = useNavigation();
  return function switchMode(mode, tabName) {
    const { user, setMode } = useSessionStore.getState();
    setMode(mode);
    navigation.reset(createStackState(getHomeRoutes(mode, user, tabName)));
  };
}

/**
 * Returns two guards for actions that need an account. For a visitor both open Welcome above the
 * current screen, which keeps its state.
 *
 * - `requireSignIn()` returns whether the user is signed in. Sign-in returns to the current screen.
 * - `navigateSignedIn(name, params)` opens the route, after sign-in when necessary.
 */
export function useRequireSignIn() {
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();

  function requireSignIn() {
    if (!isSignedIn) {
      navigation.navigate('Welcome');
    }
    return isSignedIn;
  }

  const navigateSignedIn = useCallback(
    (name, params) => {
      if (isSignedIn) {
        navigation.navigate(name, params);
      } else {
        navigation.navigate('Welcome', { nextRoute: { name, params } });
      }
    },
    [navigation, isSignedIn],
  );

  return { requireSignIn, navigateSignedIn };
}

/**
 * Returns `signOut()`, which removes the token, the push registration, the offline copy and unsent
 * messages, and shows Welcome. It does not wait for the server, so it also works offline.
 */
export function useSignOut() {
  const { secureStore, push } = useServices();
  const queryClient = useQueryClient();

  return function signOut() {
    const { token, endSession, restartNavigator } = useSessionStore.getState();
    endSession();
    restartNavigator();
    queryClient.clear();
    useOutboxStore.getState().clearOutbox();
    Promise.allSettled([
      revokeSession(secureStore, token),
      secureStore.removeItem(TOKEN_STORAGE_KEY),
      push.unregister(),
      deleteOfflineCopy(),
    ]);
  };
}

import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  requestSignInCode,
  verifyPassword,
  verifySignInCode,
} from '../../../lib/api/resources/account';
import { deleteOfflineCopy } from '../../../lib/cache/offlineCopy';
import {
  createStackState,
  getDefaultMode,
  getInterruption,
  getSignInDestination,
} from '../../../lib/navigationState';
import { TOKEN_STORAGE_KEY, useSessionStore } from '../../../stores/sessionStore';
import { useServices } from '../../device/services';
import { useUpdateCurrentUser } from './account';

/** Returns `leaveSignIn({ user, chosenMode, interruption })`, which replaces the sign-in screens. */
function useLeaveSignIn() {
  const navigation = useNavigation();

  return function leaveSignIn({ user, chosenMode, interruption }) {
    if (user.roles.length === 0) {
      const { tabsRoute, screenRoutes, nextRoute } = interruption;
      const roleRoute = { name: 'ChooseRole', params: { nextRoute } };
      navigation.reset(createStackState([tabsRoute, ...screenRoutes, roleRoute].filter(Boolean)));
      return;
    }
    const { mode, routes } = getSignInDestination({ interruption, user, chosenMode });
    useSessionStore.getState().setMode(mode);
    navigation.reset(createStackState(routes));
  };
}

/** Returns `createSession(credentials)`, which calls `verifyCredentials` and stores the token. */
function useCreateSession(verifyCredentials) {
  const { secureStore } = useServices();

  return async function createSession(credentials) {
    const session = await verifyCredentials(credentials);
    await secureStore.setItem(TOKEN_STORAGE_KEY, session.token);
    return session;
  };
}

function useSignIn(verifyCredentials) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const leaveSignIn = useLeaveSignIn();

  function enterApp(session) {
    const { user } = session;
    const {
      user: expiredUser,
      startSession,
      setMode,
      restartNavigator,
    } = useSessionStore.getState();
    startSession(session);

    // After a token expired, another person can sign in above the first one's screens and data.
    if (expiredUser && expiredUser.id !== user.id) {
      queryClient.clear();
      deleteOfflineCopy();
      setMode(getDefaultMode(user));
      restartNavigator();
    } else {
      queryClient.invalidateQueries();
      leaveSignIn({ user, interruption: getInterruption(navigation.getState().routes) });
    }
  }

  return useMutation({ mutationFn: useCreateSession(verifyCredentials), onSuccess: enterApp });
}

export function useRequestSignInCode() {
  return useMutation({ mutationFn: requestSignInCode });
}

export function useCodeSignIn() {
  return useSignIn(verifySignInCode);
}

export function usePasswordSignIn() {
  return useSignIn(verifyPassword);
}

/** Replaces the current session with one from an emailed code, without leaving the screen. */
export function useRenewSession() {
  return useMutation({
    mutationFn: useCreateSession(verifySignInCode),
    onSuccess: (session) => useSessionStore.getState().startSession(session),
  });
}

/** Returns `chooseRole({ displayName, role })`, which completes a new account and leaves sign-in. */
export function useChooseRole() {
  const navigation = useNavigation();
  const updateUser = useUpdateCurrentUser();
  const leaveSignIn = useLeaveSignIn();

  return async function chooseRole({ displayName, role }) {
    const roles = role === 'guide' ? ['client', 'guide'] : ['client'];
    const user = await updateUser.mutateAsync({ display_name: displayName, roles });
    const interruption = getInterruption(navigation.getState().routes);
    leaveSignIn({ user, chosenMode: role, interruption });
  };
}

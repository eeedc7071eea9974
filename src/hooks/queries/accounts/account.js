import { useMutation, useQuery } from '@tanstack/react-query';

import { getCurrentUser, setPassword, updateCurrentUser } from '../../../lib/api/account';
import { useSessionStore } from '../../../stores/sessionStore';
import { useInvalidateResources } from '../queries';
import { useIsSignedIn } from './session';
import { queryKeys } from '../queryKeys';

function storeUser(user) {
  useSessionStore.getState().updateUser(user);
  return user;
}

/** Keeps the session store's user equal to the server's. */
export function useCurrentUserRefresh() {
  const isSignedIn = useIsSignedIn();
  useQuery({
    queryKey: queryKeys.accounts.currentUser,
    queryFn: () => getCurrentUser().then(storeUser),
    enabled: isSignedIn,
  });
}

export function useUpdateCurrentUser() {
  const invalidateGuideData = useInvalidateResources(['guideProfile', 'guides']);
  return useMutation({
    mutationFn: (changes) => updateCurrentUser(changes).then(storeUser),
    onSuccess: invalidateGuideData,
  });
}

export function useSetPassword() {
  const invalidateCurrentUser = useInvalidateResources(['me']);
  return useMutation({ mutationFn: setPassword, onSuccess: invalidateCurrentUser });
}

import { useMutation, useQuery } from '@tanstack/react-query';

import { getCurrentUser, setPassword, updateCurrentUser } from '../../../lib/api/resources/account';
import { useSessionStore } from '../../../stores/sessionStore';
import { useInvalidateResources } from '../mutations';
import { queryKeys } from '../queryKeys';
import { useIsSignedIn } from './session';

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

import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { createStackState } from '../../../lib/navigationState';
import { revokeSignedOutSessions } from '../../../lib/sessionRevocation';
import { showToast } from '../../../lib/toast';
import { useSessionStore } from '../../../stores/sessionStore';
import { useServices } from '../../device/services';
import { useIsOnline } from '../../device/useIsOnline';
import { useSignOut } from './session';

/** After the server rejects the token: asks for sign-in, or signs out of a deleted account. */
export function useSessionExpiry() {
  const { t } = useTranslation('safety');
  const navigation = useNavigation();
  const signOut = useSignOut();
  const isExpired = useSessionStore((state) => state.isExpired);

  const handleExpiry = useEffectEvent(() => {
    if (useSessionStore.getState().isAccountDeleted) {
      signOut();
      showToast({ title: t('deletion.done') });
    } else {
      navigation.navigate('Welcome');
    }
  });

  useEffect(() => {
    if (isExpired) handleExpiry();
  }, [isExpired]);
}

/** A failure is not shown: the next launch or reconnection tries again. */
export function useSignedOutSessionRevocation() {
  const { secureStore } = useServices();
  const isOnline = useIsOnline();
  const { mutate: revokeSessions } = useMutation({ mutationFn: revokeSignedOutSessions });

  useEffect(() => {
    if (isOnline) revokeSessions(secureStore);
  }, [isOnline, secureStore, revokeSessions]);
}

/** Keeps ChooseRole on top while the account is unfinished. A linked screen waits under it. */
export function useUnfinishedAccountGuard() {
  const navigation = useNavigation();

  useEffect(() => {
    function showChooseRole() {
      const { user, isExpired } = useSessionStore.getState();
      const routes = navigation.getRootState()?.routes;
      const isUnfinished = user?.roles.length === 0 && !isExpired;
      if (!isUnfinished || !routes || routes.at(-1).name === 'ChooseRole') return;

      const isRoleRoute = (route) => route.name === 'ChooseRole';
      const roleRoute = routes.find(isRoleRoute) ?? { name: 'ChooseRole' };
      navigation.reset(
        createStackState([...routes.filter((route) => !isRoleRoute(route)), roleRoute]),
      );
    }
    showChooseRole();
    return navigation.addListener('state', showChooseRole);
  }, [navigation]);
}

import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useCurrentUserRefresh } from '../hooks/account';
import { usePushRegistration } from '../hooks/usePushRegistration';
import { createStackState } from '../lib/navigationState';
import { useSessionStore } from '../stores/sessionStore';

/** Runs the app-wide effects that need a ready navigation container. Renders nothing. */
export default function SessionEffects() {
  const navigation = useNavigation();
  useCurrentUserRefresh();
  usePushRegistration();

  useEffect(() => {
    // A store subscription runs before React renders, so no screen renders without its user.
    function handleSessionChange(session, previousSession) {
      if (previousSession.user && !session.user) {
        navigation.reset(createStackState([{ name: 'Welcome' }]));
      } else if (session.isExpired && !previousSession.isExpired) {
        navigation.navigate('Welcome');
      }
    }
    // A 401 can arrive before this component mounts.
    if (useSessionStore.getState().isExpired) {
      navigation.navigate('Welcome');
    }
    return useSessionStore.subscribe(handleSessionChange);
  }, [navigation]);

  return null;
}

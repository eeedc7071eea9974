import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { registerDeviceToken } from '../../lib/api/resources/notifications';
import { getTabsRouteName } from '../../lib/navigationState';
import { useSessionStore } from '../../stores/sessionStore';
import { useInvalidateBookingData } from '../queries/mutations';
import { usePushPermissionStatus } from './pushPermission';
import { useServices } from './services';
import { useIsOnline } from './useIsOnline';

/** A failure is not shown: the Inbox and email still work, and the next launch tries again. */
function useDeviceTokenRegistration() {
  const { push } = useServices();
  const sessionToken = useSessionStore((state) => state.token);
  const isGranted = usePushPermissionStatus() === 'granted';
  const isOnline = useIsOnline();
  const { mutate: registerDevice } = useMutation({
    mutationFn: async () => registerDeviceToken(await push.getDeviceToken()),
  });

  useEffect(() => {
    if (sessionToken && isGranted && isOnline) {
      registerDevice();
    }
  }, [sessionToken, isGranted, isOnline, registerDevice]);
}

function usePushListeners() {
  const { push } = useServices();
  const navigation = useNavigation();
  const invalidateBookingData = useInvalidateBookingData();

  const handleMessage = useEffectEvent(() => invalidateBookingData());

  const handleTap = useEffectEvent(() => {
    const { user, mode, isExpired } = useSessionStore.getState();
    if (user && !isExpired) {
      invalidateBookingData();
      const inboxRoute = { screen: 'Inbox', params: { section: 'pushed' } };
      navigation.navigate(getTabsRouteName(mode), inboxRoute, { pop: true });
    }
  });

  useEffect(() => push.subscribeToMessages(() => handleMessage()), [push]);
  useEffect(() => push.subscribeToTaps(() => handleTap()), [push]);
}

/** Mounted once, inside the navigation container and after it is ready. */
export function usePushRegistration() {
  useDeviceTokenRegistration();
  usePushListeners();
}

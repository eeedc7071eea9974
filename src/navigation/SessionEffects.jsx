import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useCurrentUserRefresh } from '../hooks/queries/accounts/account';
import { useClientBookingsSync } from '../hooks/queries/bookings/bookings';
import { usePushRegistration } from '../hooks/device/usePushRegistration';
import { useSessionStore } from '../stores/sessionStore';

/** Runs the app-wide effects that need a ready navigation container. Renders nothing. */
export default function SessionEffects() {
  const navigation = useNavigation();
  const isExpired = useSessionStore((state) => state.isExpired);
  useCurrentUserRefresh();
  useClientBookingsSync();
  usePushRegistration();

  useEffect(() => {
    if (isExpired) {
      navigation.navigate('Welcome');
    }
  }, [isExpired, navigation]);

  return null;
}

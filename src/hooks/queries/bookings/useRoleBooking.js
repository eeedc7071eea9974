import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { getBookingRouteName } from '../../../lib/navigationState';
import { useBooking } from './bookings';

/**
 * `useBooking` for the screen of `role`. A link is the same for both parties, so when the user has
 * the other role the result has no data and that role's screen replaces this one.
 */
export function useRoleBooking(bookingId, role) {
  const navigation = useNavigation();
  const query = useBooking(bookingId);
  const actualRole = query.data?.role ?? role;

  useEffect(() => {
    if (actualRole !== role) navigation.replace(getBookingRouteName(actualRole), { bookingId });
  }, [navigation, bookingId, role, actualRole]);

  return actualRole === role ? query : { ...query, data: undefined };
}

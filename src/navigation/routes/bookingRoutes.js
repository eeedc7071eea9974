import ChangePartyScreen from '../../screens/account/ChangePartyScreen';
import RescheduleBookingScreen from '../../screens/account/RescheduleBookingScreen';
import CheckoutScreen from '../../screens/client/CheckoutScreen';
import ClientBookingScreen from '../../screens/client/ClientBookingScreen';
import BookingSearchScreen from '../../screens/guide/bookings/BookingSearchScreen';
import GuideBookingScreen from '../../screens/guide/bookings/GuideBookingScreen';
import OutsideBookingScreen from '../../screens/guide/bookings/OutsideBookingScreen';

export const bookingRoutes = [
  // A visitor sees the total and the policy first, and signs in from the screen.
  { name: 'Checkout', component: CheckoutScreen },
  { name: 'ClientBooking', component: ClientBookingScreen, isSignInRequired: true },
  { name: 'GuideBooking', component: GuideBookingScreen, isSignInRequired: true },
  { name: 'ChangeParty', component: ChangePartyScreen, isSignInRequired: true },
  { name: 'RescheduleBooking', component: RescheduleBookingScreen, isSignInRequired: true },
  { name: 'OutsideBooking', component: OutsideBookingScreen, isSignInRequired: true },
  { name: 'BookingSearch', component: BookingSearchScreen, isSignInRequired: true },
];

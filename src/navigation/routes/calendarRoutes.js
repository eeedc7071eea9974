import BookingSearchScreen from '../../screens/guide/bookings/BookingSearchScreen';
import SlotBookingsScreen from '../../screens/guide/schedule/SlotBookingsScreen';

export const calendarRoutes = [
  { name: 'SlotBookings', component: SlotBookingsScreen, isSignInRequired: true },
  { name: 'BookingSearch', component: BookingSearchScreen, isSignInRequired: true },
];

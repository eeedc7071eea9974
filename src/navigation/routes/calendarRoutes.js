import BookingSearchScreen from '../../screens/guide/BookingSearchScreen';
import SlotBookingsScreen from '../../screens/guide/SlotBookingsScreen';

export const calendarRoutes = [
  { name: 'SlotBookings', component: SlotBookingsScreen, isSignInRequired: true },
  { name: 'BookingSearch', component: BookingSearchScreen, isSignInRequired: true },
];

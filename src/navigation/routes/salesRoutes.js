import DueBookingsScreen from '../../screens/guide/DueBookingsScreen';
import OutsideBookingScreen from '../../screens/guide/OutsideBookingScreen';

export const salesRoutes = [
  { name: 'OutsideBooking', component: OutsideBookingScreen, isSignInRequired: true },
  { name: 'DueBookings', component: DueBookingsScreen, isSignInRequired: true },
];

import BookingPaymentScreen from '../../screens/client/BookingPaymentScreen';
import DueBookingsScreen from '../../screens/guide/payments/DueBookingsScreen';
import OutsideBookingScreen from '../../screens/guide/bookings/OutsideBookingScreen';

export const salesRoutes = [
  { name: 'OutsideBooking', component: OutsideBookingScreen, isSignInRequired: true },
  { name: 'DueBookings', component: DueBookingsScreen, isSignInRequired: true },
  { name: 'BookingPayment', component: BookingPaymentScreen, isSignInRequired: true },
];

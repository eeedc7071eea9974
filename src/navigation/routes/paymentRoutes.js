import BookingPaymentScreen from '../../screens/client/BookingPaymentScreen';
import DueBookingsScreen from '../../screens/guide/payments/DueBookingsScreen';
import PayoutsScreen from '../../screens/guide/payments/PayoutsScreen';

export const paymentRoutes = [
  { name: 'Payouts', component: PayoutsScreen, isSignInRequired: true },
  { name: 'DueBookings', component: DueBookingsScreen, isSignInRequired: true },
  { name: 'BookingPayment', component: BookingPaymentScreen, isSignInRequired: true },
];

import DueBookingsScreen from '../../screens/guide/DueBookingsScreen';

export const salesRoutes = [
  { name: 'DueBookings', component: DueBookingsScreen, isSignInRequired: true },
];

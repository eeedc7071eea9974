import CalendarFeedScreen from '../../screens/guide/schedule/CalendarFeedScreen';
import SlotBookingsScreen from '../../screens/guide/schedule/SlotBookingsScreen';

export const scheduleRoutes = [
  { name: 'SlotBookings', component: SlotBookingsScreen, isSignInRequired: true },
  { name: 'CalendarFeed', component: CalendarFeedScreen, isSignInRequired: true },
];

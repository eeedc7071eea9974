import CalendarFeedScreen from '../../screens/guide/schedule/CalendarFeedScreen';

export const notificationRoutes = [
  { name: 'CalendarFeed', component: CalendarFeedScreen, isSignInRequired: true },
];

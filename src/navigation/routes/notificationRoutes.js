import CalendarFeedScreen from '../../screens/guide/CalendarFeedScreen';

export const notificationRoutes = [
  { name: 'CalendarFeed', component: CalendarFeedScreen, isSignInRequired: true },
];

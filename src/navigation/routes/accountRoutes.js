import WelcomeScreen from '../../screens/auth/WelcomeScreen';

export const accountRoutes = [{ name: 'Welcome', component: WelcomeScreen }];

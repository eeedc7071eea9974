import GuideSetupScreen from '../../screens/guide/GuideSetupScreen';

export const catalogRoutes = [
  { name: 'GuideSetup', component: GuideSetupScreen, isSignInRequired: true },
];

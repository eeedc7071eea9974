import EditProfileScreen from '../../screens/guide/EditProfileScreen';
import GuideSetupScreen from '../../screens/guide/GuideSetupScreen';
import PackageEditorScreen from '../../screens/guide/PackageEditorScreen';
import PayoutsScreen from '../../screens/guide/PayoutsScreen';

export const catalogRoutes = [
  { name: 'GuideSetup', component: GuideSetupScreen, isSignInRequired: true },
  { name: 'EditProfile', component: EditProfileScreen, isSignInRequired: true },
  { name: 'Payouts', component: PayoutsScreen, isSignInRequired: true },
  { name: 'PackageEditor', component: PackageEditorScreen, isSignInRequired: true },
];

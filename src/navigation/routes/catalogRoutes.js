import EditProfileScreen from '../../screens/guide/catalog/EditProfileScreen';
import GuideSetupScreen from '../../screens/guide/catalog/GuideSetupScreen';
import PackageEditorScreen from '../../screens/guide/catalog/PackageEditorScreen';
import PayoutsScreen from '../../screens/guide/payments/PayoutsScreen';

export const catalogRoutes = [
  { name: 'GuideSetup', component: GuideSetupScreen, isSignInRequired: true },
  { name: 'EditProfile', component: EditProfileScreen, isSignInRequired: true },
  { name: 'Payouts', component: PayoutsScreen, isSignInRequired: true },
  { name: 'PackageEditor', component: PackageEditorScreen, isSignInRequired: true },
];

import GuideProfileScreen from '../../screens/client/GuideProfileScreen';
import PackageDetailScreen from '../../screens/client/PackageDetailScreen';
import EditProfileScreen from '../../screens/guide/catalog/EditProfileScreen';
import GuideSetupScreen from '../../screens/guide/catalog/GuideSetupScreen';
import PackageEditorScreen from '../../screens/guide/catalog/PackageEditorScreen';
import ShareLinkScreen from '../../screens/guide/catalog/ShareLinkScreen';

export const catalogRoutes = [
  { name: 'GuideSetup', component: GuideSetupScreen, isSignInRequired: true },
  { name: 'EditProfile', component: EditProfileScreen, isSignInRequired: true },
  { name: 'GuideProfile', component: GuideProfileScreen },
  { name: 'ShareLink', component: ShareLinkScreen, isSignInRequired: true },
  { name: 'PackageEditor', component: PackageEditorScreen, isSignInRequired: true },
  { name: 'PackageDetail', component: PackageDetailScreen },
];

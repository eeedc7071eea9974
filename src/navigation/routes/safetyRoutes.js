import BlockedUsersScreen from '../../screens/account/BlockedUsersScreen';
import DeleteAccountScreen from '../../screens/account/DeleteAccountScreen';
import ReportScreen from '../../screens/account/ReportScreen';

export const safetyRoutes = [
  { name: 'Report', component: ReportScreen, isSignInRequired: true },
  { name: 'BlockedUsers', component: BlockedUsersScreen, isSignInRequired: true },
  { name: 'DeleteAccount', component: DeleteAccountScreen, isSignInRequired: true },
];

import AccountScreen from '../../screens/account/AccountScreen';
import EditAccountScreen from '../../screens/account/EditAccountScreen';
import SetPasswordScreen from '../../screens/account/SetPasswordScreen';
import ChooseRoleScreen from '../../screens/auth/ChooseRoleScreen';
import PasswordSignInScreen from '../../screens/auth/PasswordSignInScreen';
import VerifyCodeScreen from '../../screens/auth/VerifyCodeScreen';
import WelcomeScreen from '../../screens/auth/WelcomeScreen';

// These screens handle `beforeRemove`, which cannot stop iOS's back gesture.
const WITHOUT_BACK_GESTURE = { gestureEnabled: false };

export const accountRoutes = [
  { name: 'Welcome', component: WelcomeScreen, options: WITHOUT_BACK_GESTURE },
  { name: 'VerifyCode', component: VerifyCodeScreen },
  { name: 'PasswordSignIn', component: PasswordSignInScreen },
  { name: 'ChooseRole', component: ChooseRoleScreen, options: WITHOUT_BACK_GESTURE },
  { name: 'AccountSettings', component: AccountScreen, isSignInRequired: true },
  { name: 'EditAccount', component: EditAccountScreen, isSignInRequired: true },
  { name: 'SetPassword', component: SetPasswordScreen, isSignInRequired: true },
];

import { useTranslation } from 'react-i18next';

import SignedOutState from '../components/account/SignedOutState';
import GradientHeader from '../components/ui/layout/GradientHeader';
import Screen from '../components/ui/layout/Screen';
import { useIsSignedIn, useRequireSignIn } from '../hooks/queries/accounts/session';

function SignInGuard({ route, navigation, children }) {
  const { t } = useTranslation('account');
  const isSignedIn = useIsSignedIn();
  const { requireSignIn } = useRequireSignIn();
  if (isSignedIn) {
    return children;
  }

  const isTab = navigation.getState().type === 'tab';
  return (
    <Screen>
      {isTab ? (
        <GradientHeader title={t(`tabs.${route.name}`)} />
      ) : (
        <GradientHeader title={t('common:appName')} onBack={navigation.goBack} />
      )}
      <SignedOutState routeName={route.name} onSignIn={requireSignIn} />
    </Screen>
  );
}

/** The `layout` of a route that has `isSignInRequired`. */
export function renderSignInGuard({ route, navigation, children }) {
  return (
    <SignInGuard route={route} navigation={navigation}>
      {children}
    </SignInGuard>
  );
}

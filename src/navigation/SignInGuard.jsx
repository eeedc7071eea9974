import { useIsSignedIn } from '../hooks/session';

function SignInGuard({ children }) {
  return useIsSignedIn() ? children : null;
}

/** The `layout` of a route that has `isSignInRequired`. */
export function renderSignInGuard({ children }) {
  return <SignInGuard>{children}</SignInGuard>;
}

const SIGN_IN_ROUTE_NAMES = ['Welcome', 'VerifyCode', 'PasswordSignIn', 'ChooseRole'];
const TABS_ROUTE_NAMES = ['ClientTabs', 'GuideTabs'];

/** @param {'client' | 'guide' | null} mode */
export function getTabsRouteName(mode) {
  return mode === 'guide' ? 'GuideTabs' : 'ClientTabs';
}

/** @param {'client' | 'guide' | 'sender' | 'receiver'} role */
export function getBookingRouteName(role) {
  return role === 'client' ? 'ClientBooking' : 'GuideBooking';
}

export function getDefaultMode(user) {
  return user.roles.includes('guide') ? 'guide' : 'client';
}

export function createStackState(routes) {
  return { index: routes.length - 1, routes };
}

/** Returns the stack that `mode` starts with. A guide without a profile starts in Guide Setup. */
export function getHomeRoutes(mode, user, tabName) {
  const tabsRoute = {
    name: getTabsRouteName(mode),
    ...(tabName && { params: { screen: tabName } }),
  };
  return mode === 'guide' && !user.has_guide_profile
    ? [tabsRoute, { name: 'GuideSetup' }]
    : [tabsRoute];
}

/**
 * Returns what sign-in interrupted: the `tabsRoute` and the `screenRoutes` above it, and the
 * `nextRoute` that required an account. Each can be absent.
 */
export function getInterruption(routes) {
  const isSignInRoute = (route) => SIGN_IN_ROUTE_NAMES.includes(route.name);
  const isTabsRoute = (route) => TABS_ROUTE_NAMES.includes(route.name);
  return {
    tabsRoute: routes.find(isTabsRoute),
    screenRoutes: routes.filter((route) => !isSignInRoute(route) && !isTabsRoute(route)),
    nextRoute: routes.findLast((route) => route.params?.nextRoute)?.params.nextRoute,
  };
}

/**
 * Returns the `mode` and the `routes` that follow sign-in: the interrupted screens when there are
 * any, and otherwise the home of `chosenMode` or of the user's roles.
 */
export function getSignInDestination({ interruption, user, chosenMode }) {
  const { tabsRoute, screenRoutes, nextRoute } = interruption;
  const pendingRoutes = nextRoute ? [...screenRoutes, nextRoute] : screenRoutes;

  if (pendingRoutes.length > 0 || (tabsRoute && chosenMode !== 'guide')) {
    return {
      mode: tabsRoute?.name === 'GuideTabs' ? 'guide' : 'client',
      routes: [tabsRoute ?? { name: 'ClientTabs' }, ...pendingRoutes],
    };
  }
  const mode = chosenMode ?? getDefaultMode(user);
  return { mode, routes: getHomeRoutes(mode, user) };
}

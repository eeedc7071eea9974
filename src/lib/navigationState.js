const SIGN_IN_ROUTE_NAMES = ['Welcome', 'VerifyCode', 'PasswordSignIn', 'ChooseRole'];

/** @param {'client' | 'guide' | null} mode */
export function getTabsRouteName(mode) {
  return mode === 'guide' ? 'GuideTabs' : 'ClientTabs';
}

export function createStackState(routes) {
  return { index: routes.length - 1, routes };
}

/** Returns the stack that `mode` starts with. A guide without a profile starts in Guide Setup. */
export function getHomeRoutes(mode, user) {
  const tabsRoute = { name: getTabsRouteName(mode) };
  return mode === 'guide' && !user.has_guide_profile
    ? [tabsRoute, { name: 'GuideSetup' }]
    : [tabsRoute];
}

/** Returns the routes that sign-in interrupted, followed by the route that required it. */
export function getInterruptedRoutes(routes) {
  const nextRoute = routes.findLast((route) => route.name === 'Welcome')?.params?.nextRoute;
  const remainingRoutes = routes.filter((route) => !SIGN_IN_ROUTE_NAMES.includes(route.name));
  return nextRoute ? [...remainingRoutes, nextRoute] : remainingRoutes;
}

import { accountRoutes } from './accountRoutes';
import { bookingRoutes } from './bookingRoutes';
import { calendarRoutes } from './calendarRoutes';
import { catalogRoutes } from './catalogRoutes';
import { clientRoutes } from './clientRoutes';
import { handoverRoutes } from './handoverRoutes';
import { messageRoutes } from './messageRoutes';
import { notificationRoutes } from './notificationRoutes';
import { reviewRoutes } from './reviewRoutes';
import { safetyRoutes } from './safetyRoutes';
import { salesRoutes } from './salesRoutes';
import { searchRoutes } from './searchRoutes';

/**
 * Every screen of the root stack except the two tab sets. With `isSignInRequired`, a visitor sees a
 * sign-in prompt in place of `component`, so the component can rely on a user.
 *
 * @type {{ name: string, component: Function, options?: object, isSignInRequired?: boolean }[]}
 */
export const stackRoutes = [
  ...accountRoutes,
  ...bookingRoutes,
  ...calendarRoutes,
  ...catalogRoutes,
  ...clientRoutes,
  ...handoverRoutes,
  ...messageRoutes,
  ...notificationRoutes,
  ...reviewRoutes,
  ...safetyRoutes,
  ...salesRoutes,
  ...searchRoutes,
];

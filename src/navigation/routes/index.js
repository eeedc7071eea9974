import { accountRoutes } from './accountRoutes';
import { bookingRoutes } from './bookingRoutes';
import { catalogRoutes } from './catalogRoutes';
import { clientRoutes } from './clientRoutes';
import { handoverRoutes } from './handoverRoutes';
import { messageRoutes } from './messageRoutes';
import { paymentRoutes } from './paymentRoutes';
import { reviewRoutes } from './reviewRoutes';
import { safetyRoutes } from './safetyRoutes';
import { scheduleRoutes } from './scheduleRoutes';

/**
 * Every screen of the root stack except the two tab sets. With `isSignInRequired`, a visitor sees a
 * sign-in prompt in place of `component`, so the component can rely on a user.
 *
 * @type {{ name: string, component: Function, options?: object, isSignInRequired?: boolean }[]}
 */
export const stackRoutes = [
  ...accountRoutes,
  ...bookingRoutes,
  ...catalogRoutes,
  ...clientRoutes,
  ...handoverRoutes,
  ...messageRoutes,
  ...paymentRoutes,
  ...reviewRoutes,
  ...safetyRoutes,
  ...scheduleRoutes,
];

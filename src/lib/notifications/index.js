import Bell from 'lucide-react-native/icons/bell';

import { bookingNotifications } from './bookings';
import { catalogNotifications } from './catalog';
import { handoverNotifications } from './handovers';
import { messageNotifications } from './messages';
import { paymentNotifications } from './payments';
import { reviewNotifications } from './reviews';
import { scheduleNotifications } from './schedule';
import { waiverNotifications } from './waivers';

const FEATURES = [
  bookingNotifications,
  catalogNotifications,
  handoverNotifications,
  messageNotifications,
  paymentNotifications,
  reviewNotifications,
  scheduleNotifications,
  waiverNotifications,
];

const ICONS_BY_TYPE = Object.assign({}, ...FEATURES.map((feature) => feature.iconsByType));
const ROUTES_BY_TARGET = Object.assign({}, ...FEATURES.map((feature) => feature.routesByTarget));

// A newer server can send a type or a target that this version of the app does not know.
const DEFAULT_ICON = { icon: Bell, tone: 'neutral' };

/** Returns the props of IconTile. */
export function getNotificationIcon(notification) {
  return ICONS_BY_TYPE[notification.type] ?? DEFAULT_ICON;
}

/** Returns the `{ name, params }` of the route that a tap opens, or undefined when it has none. */
export function getNotificationRoute(notification) {
  return ROUTES_BY_TARGET[notification.target]?.(notification);
}

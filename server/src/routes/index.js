import { addAccountRoutes } from './accounts/account.js';
import { addAuthRoutes } from './accounts/auth.js';
import { addBookingRoutes } from './bookings/bookings.js';
import { addOutsideBookingRoutes } from './bookings/outsideBookings.js';
import { addGuideProfileRoutes } from './catalog/guideProfile.js';
import { addGuideRoutes } from './catalog/guides.js';
import { addPackageDetailRoutes } from './catalog/packageDetail.js';
import { addPackageRoutes } from './catalog/packages.js';
import { addPhotoRoutes } from './catalog/photos.js';
import { addNotificationRoutes } from './notifications/notifications.js';
import { addHealthRoutes } from './operations/health.js';
import { addCheckoutRoutes } from './payments/checkouts.js';
import { addPaymentRoutes } from './payments/payments.js';
import { addSalesRoutes } from './payments/sales.js';
import { addReviewInviteRoutes } from './reviews/reviewInvites.js';
import { addReviewRoutes } from './reviews/reviews.js';
import { addSafetyRoutes } from './safety/safety.js';
import { addCalendarRoutes } from './schedule/calendar.js';
import { addCalendarFeedRoutes } from './schedule/calendarFeed.js';
import { addSlotRoutes } from './schedule/slots.js';
import { addTimeBlockRoutes } from './schedule/timeBlocks.js';
import { addSearchRoutes } from './search/search.js';

/** Express tries routes in order, so the most requested come first. */
export function addApiRoutes(router, context) {
  addSearchRoutes(router, context);
  addPackageDetailRoutes(router, context);
  addPackageRoutes(router, context);
  addPhotoRoutes(router, context);
  addGuideProfileRoutes(router, context);
  addGuideRoutes(router, context);
  addReviewRoutes(router, context);
  addReviewInviteRoutes(router, context);
  addCheckoutRoutes(router, context);
  addBookingRoutes(router, context);
  addPaymentRoutes(router, context);
  addOutsideBookingRoutes(router, context);
  addCalendarRoutes(router, context);
  addSlotRoutes(router, context);
  addTimeBlockRoutes(router, context);
  addSalesRoutes(router, context);
  addNotificationRoutes(router, context);
  addCalendarFeedRoutes(router, context);
  addSafetyRoutes(router, context);
  addAuthRoutes(router, context);
  addAccountRoutes(router, context);
  addHealthRoutes(router, context);
}

import { addAccountRoutes } from './account.js';
import { addAuthRoutes } from './auth.js';
import { addBookingRoutes } from './bookings.js';
import { addCalendarRoutes } from './calendar.js';
import { addCalendarFeedRoutes } from './calendarFeed.js';
import { addCheckoutRoutes } from './checkouts.js';
import { addGuideProfileRoutes } from './guideProfile.js';
import { addGuideRoutes } from './guides.js';
import { addHealthRoutes } from './health.js';
import { addNotificationRoutes } from './notifications.js';
import { addOutsideBookingRoutes } from './outsideBookings.js';
import { addPackageDetailRoutes } from './packageDetail.js';
import { addPackageRoutes } from './packages.js';
import { addPhotoRoutes } from './photos.js';
import { addReviewInviteRoutes } from './reviewInvites.js';
import { addReviewRoutes } from './reviews.js';
import { addSafetyRoutes } from './safety.js';
import { addSalesRoutes } from './sales.js';
import { addSearchRoutes } from './search.js';
import { addSlotRoutes } from './slots.js';
import { addTimeBlockRoutes } from './timeBlocks.js';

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

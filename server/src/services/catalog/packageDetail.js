import { getShownRating, getUnbookableReason } from '../../domain/catalog/packages.js';
import { createNotFoundError } from '../../domain/errors.js';
import { getDistanceKm } from '../../domain/search/distance.js';
import { addDays, assertDateRange, getLocalDateTime } from '../../domain/time.js';
import { findVisiblePackage } from '../../queries/catalog/packages.js';
import { getPackageUsage } from '../../queries/catalog/packageUsage.js';
import {
  listPackageSlots,
  listUpcomingPackageSlots,
} from '../../queries/schedule/slotAvailability.js';
import { serializeGuideCard } from '../../serializers/catalog/guideProfiles.js';
import { serializePackage } from '../../serializers/catalog/packages.js';
import { serializeSlot } from '../../serializers/schedule/slots.js';
import { listNewestReviews } from '../reviews/reviewLists.js';

const DETAIL_WINDOW_DAYS = 28;

async function getVisiblePackage(database, user, packageId, now) {
  const tripPackage = await findVisiblePackage(database, packageId, { viewerId: user?.id, now });
  if (!tripPackage) throw createNotFoundError('package', packageId);
  return tripPackage;
}

/**
 * Returns the `PackageDetail` schema. Its slots reach four weeks past the first bookable day, or
 * past `date` if that is later.
 */
export async function getPackageDetail(context, user, packageId, { lat, lng, date } = {}) {
  const { config, database, clock } = context;
  const now = clock.now();
  const tripPackage = await getVisiblePackage(database, user, packageId, now);
  const { guide, next_slot: nextSlot } = tripPackage;

  const today = getLocalDateTime(now, guide.time_zone).local_date;
  const firstDate = nextSlot?.local_date ?? today;
  const lastDate = addDays(date > firstDate ? date : firstDate, DETAIL_WINDOW_DAYS - 1);
  const isOwner = tripPackage.guide_id === user?.id;
  const [slots, reviews, usage] = await Promise.all([
    listPackageSlots(database, packageId, { from: today, to: lastDate, now }),
    listNewestReviews(context, user, tripPackage.guide_id),
    isOwner ? getPackageUsage(database, packageId, now) : null,
  ]);
  const hasOrigin = lat !== undefined && lng !== undefined;

  return {
    ...serializePackage(config, tripPackage),
    ...getShownRating(tripPackage, guide),
    guide: serializeGuideCard(config, guide),
    reviews,
    is_owner: isOwner,
    is_deletable: isOwner && !usage.has_bookings,
    has_signed_waivers: isOwner && usage.has_signed_waivers,
    upcoming_booking_count: isOwner ? usage.upcoming_booking_count : null,
    distance_km: hasOrigin ? getDistanceKm({ lat, lng }, tripPackage) : null,
    next_slot: nextSlot,
    unbookable_reason: getUnbookableReason(tripPackage, guide, nextSlot !== null),
    time_zone: guide.time_zone,
    today,
    slots: slots.filter((slot) => slot.is_on_sale && slot.starts_at > now).map(serializeSlot),
    slots_through: lastDate,
  };
}

function listSlotsInRange(database, tripPackage, { from, to, now }) {
  if (!to) return listUpcomingPackageSlots(database, tripPackage.id, { from, now });
  const firstDate = from ?? getLocalDateTime(now, tripPackage.guide.time_zone).local_date;
  assertDateRange(firstDate, to);
  return listPackageSlots(database, tripPackage.id, { from: firstDate, to, now });
}

/** Slots that are not on sale are listed for the owner alone. */
function serializeVisibleSlots(slots, isOwner) {
  return slots.filter((slot) => isOwner || slot.is_on_sale).map(serializeSlot);
}

export async function listSlots({ database, clock }, user, packageId, { from, to }) {
  const now = clock.now();
  const tripPackage = await getVisiblePackage(database, user, packageId, now);
  const isOwner = tripPackage.guide_id === user?.id;
  const slots = await listSlotsInRange(database, tripPackage, { from, to, now });
  return {
    items: serializeVisibleSlots(slots, isOwner),
    next_cursor: null,
  };
}

/** The items of listSlots, for a caller that already has the viewer's `PackageDetail`. */
export async function listDetailSlots({ database, clock }, detail, { from, to }) {
  const slots = await listPackageSlots(database, detail.id, { from, to, now: clock.now() });
  return serializeVisibleSlots(slots, detail.is_owner);
}

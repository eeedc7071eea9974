import { withGuideLock } from '../../database/locks.js';
import { normalizePhone } from '../../domain/accounts/contacts.js';
import { assertGuide } from '../../domain/accounts/users.js';
import { normalizeLink } from '../../domain/catalog/links.js';
import { createSlugError, findSlugViolation, normalizeSlug } from '../../domain/catalog/slugs.js';
import { chooseTimeZone } from '../../domain/catalog/timeZones.js';
import { getProfileUrl } from '../../domain/urls.js';
import { lockAgainstDeletion, updateUser } from '../../queries/accounts/users.js';
import {
  findOwnGuideProfile,
  findSlugOwnerId,
  insertSlugIfAbsent,
  lockSlug,
  updateGuideProfile,
  upsertGuideProfile,
} from '../../queries/catalog/guideProfiles.js';
import { serializeOwnGuideProfile } from '../../serializers/catalog/guideProfiles.js';
import { refreshPayoutStatus } from '../payments/payouts.js';
import { applyTimeZoneToSlots } from '../schedule/steps/slotGeneration.js';
import { movePackagesWithAreaPin } from './steps/meetingPoints.js';
import { assertTimeZone } from './timeZones.js';

async function readOwnProfile(context, user) {
  const { config, database, clock, paymentGateway } = context;
  const profile = await refreshPayoutStatus(context, await findOwnGuideProfile(database, user.id));
  const hasGateway = paymentGateway !== null;
  return serializeOwnGuideProfile(config, profile, { now: clock.now(), hasGateway });
}

export function getOwnGuideProfile(context, user) {
  assertGuide(user);
  return readOwnProfile(context, user);
}

/** Returns the field error code that stops the user from taking the slug, or null. */
async function findSlugErrorCode(connection, user, slug) {
  const violation = findSlugViolation(slug);
  if (violation) return violation;
  const ownerId = await findSlugOwnerId(connection, slug);
  return ownerId && ownerId !== user.id ? 'slug_taken' : null;
}

export async function checkSlug({ config, database }, user, typedSlug) {
  const slug = normalizeSlug(typedSlug);
  const reason = await findSlugErrorCode(database, user, slug);
  const profileUrl = reason ? null : getProfileUrl(config, slug);
  return { slug, is_available: reason === null, reason, profile_url: profileUrl };
}

export async function saveGuideProfile(context, user, input, phoneRegion) {
  const slug = normalizeSlug(input.slug);
  const userValues = {
    display_name: input.display_name,
    phone: normalizePhone('phone', input.phone, phoneRegion),
    roles: [...new Set([...user.roles, 'guide'])],
  };
  const profileValues = {
    user_id: user.id,
    slug,
    bio: input.bio,
    lat: input.lat,
    lng: input.lng,
    radius_km: input.radius_km,
    area_name: input.area_name,
    served_places: input.served_places && [...new Set(input.served_places.filter(Boolean))],
    website_url: normalizeLink('website_url', input.website_url),
    facebook_url: normalizeLink('facebook_url', input.facebook_url),
    instagram_url: normalizeLink('instagram_url', input.instagram_url),
  };

  await withGuideLock(context.database, user.id, async (connection, storedProfile) => {
    const now = context.clock.now();
    await lockAgainstDeletion(connection, user.id);
    // A new guide has no profile row to lock, so this update serializes their first saves.
    await updateUser(connection, user.id, userValues);

    await lockSlug(connection, slug);
    const slugErrorCode = await findSlugErrorCode(connection, user, slug);
    if (slugErrorCode) throw createSlugError(slug, slugErrorCode);

    const timeZone = chooseTimeZone(input, storedProfile);
    const isNewTimeZone = timeZone !== storedProfile?.time_zone;
    if (isNewTimeZone) await assertTimeZone(connection, timeZone);

    await upsertGuideProfile(connection, {
      ...profileValues,
      time_zone: timeZone,
      created_at: now,
    });
    await insertSlugIfAbsent(connection, user.id, slug);
    if (storedProfile) await movePackagesWithAreaPin(context, connection, storedProfile, input);
    if (storedProfile && isNewTimeZone) {
      await applyTimeZoneToSlots(connection, storedProfile, now);
    }
  });
  return readOwnProfile(context, user);
}

export async function markLinkShared({ database, clock }, user) {
  assertGuide(user);
  await updateGuideProfile(database, user.id, { link_shared_at: clock.now() });
}

import { randomUUID } from 'node:crypto';
import { insertRow } from '../../src/database/rows.js';
import { addMilliseconds, MINUTE_MS } from '../../src/domain/time.js';
import { withGuideLock } from '../../src/database/locks.js';
import { findSlot, refreshSlotConflicts } from '../../src/queries/schedule/slotAvailability.js';
import { createSession } from '../../src/services/accounts/sessions.js';
import { createApiClient } from './apiClient.js';

// Each factory takes column values as overrides, and returns the inserted row.

/** A signed-in user, with `token` and an `api` client. */
export async function createClient(server, overrides = {}) {
  const user = await insertRow(server.database, 'users', {
    email: `${randomUUID()}@trailhand.test`,
    display_name: 'Jo Park',
    roles: ['client'],
    created_at: server.clock.now(),
    ...overrides,
  });
  const { token } = await createSession(server.context, user, 'code');
  return { ...user, token, api: createApiClient(server.url, token) };
}

async function createPayoutAccount({ gateway }, user) {
  const { accountId } = await gateway.createPayoutAccount({
    idempotencyKey: user.id,
    email: user.email,
  });
  await gateway.completeOnboarding(accountId);
  return accountId;
}

/** A signed-in guide in America/Denver with payouts connected: the user and the profile merged. */
export async function createGuide(server, overrides = {}) {
  const { display_name = 'Nora Lind', phone = '+14065550100', ...profileOverrides } = overrides;
  const user = await createClient(server, { display_name, phone, roles: ['guide'] });
  const hasPayouts = overrides.payouts_enabled ?? true;
  const profile = await insertRow(server.database, 'guide_profiles', {
    user_id: user.id,
    slug: `guide-${user.id.slice(0, 8)}`,
    lat: 48.41,
    lng: -114.34,
    radius_km: 50,
    area_name: 'Whitefish, Montana',
    time_zone: 'America/Denver',
    payouts_enabled: hasPayouts,
    payout_account_id: hasPayouts ? await createPayoutAccount(server, user) : null,
    created_at: server.clock.now(),
    ...profileOverrides,
  });
  await insertRow(server.database, 'guide_slugs', { slug: profile.slug, guide_id: user.id });
  return { ...user, ...profile, has_guide_profile: true };
}

export const DEFAULT_PACKAGE = {
  title: 'Emerald Lake by kayak',
  category: 'paddling',
  duration_min: 180,
  price_cents: 5000,
  currency: 'USD',
  capacity: 4,
  booking_mode: 'instant',
};

/** DEFAULT_PACKAGE, with no schedule rules. */
export function createPackage(server, guide, overrides = {}) {
  return insertRow(server.database, 'packages', {
    guide_id: guide.id,
    ...DEFAULT_PACKAGE,
    lat: guide.lat,
    lng: guide.lng,
    created_at: server.clock.now(),
    ...overrides,
  });
}

/** A one-off slot, by default on Saturday 6 February 2027 at 09:00 in America/Denver. */
export async function createSlot(server, tripPackage, overrides = {}) {
  const startsAt = new Date(overrides.starts_at ?? '2027-02-06T16:00:00Z');
  const capacity = overrides.capacity ?? tripPackage.capacity;
  const slot = await insertRow(server.database, 'slots', {
    package_id: tripPackage.id,
    guide_id: tripPackage.guide_id,
    starts_at: startsAt,
    ends_at: addMilliseconds(startsAt, tripPackage.duration_min * MINUTE_MS),
    time_zone: 'America/Denver',
    capacity,
    seats_left: capacity,
    has_own_capacity: capacity !== tripPackage.capacity,
    ...overrides,
  });
  await withGuideLock(server.database, slot.guide_id, (transaction) =>
    refreshSlotConflicts(transaction, slot.guide_id, slot),
  );
  return slot;
}

/** A new guide with one package and one slot. */
export async function createBookableSlot(server, packageOverrides = {}) {
  const guide = await createGuide(server);
  const tripPackage = await createPackage(server, guide, packageOverrides);
  return { guide, tripPackage, slot: await createSlot(server, tripPackage) };
}

/** The slot's current row of slot_availability. */
export function readSlot(server, slot) {
  return findSlot(server.database, slot.id, server.clock.now());
}

export function blockUser(server, blocker, blocked) {
  return insertRow(server.database, 'user_blocks', {
    blocker_id: blocker.id,
    blocked_id: blocked.id,
    created_at: server.clock.now(),
  });
}

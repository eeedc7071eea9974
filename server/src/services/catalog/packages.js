import { withGuideLock } from '../../database/locks.js';
import { assertGuide } from '../../domain/accounts/users.js';
import {
  createCopyTitle,
  getUnbookableReason,
  normalizePackageInput,
  normalizeScheduleRules,
  pickEditableFields,
} from '../../domain/catalog/packages.js';
import { resolvePriceList } from '../../domain/catalog/priceLists.js';
import { createNotFoundError } from '../../domain/errors.js';
import { createPage, decodeCursor } from '../../domain/pagination.js';
import { CURRENCY_EXPONENTS } from '../../domain/payments/currencies.js';
import { assertRoomForPackage } from '../../domain/schedule/limits.js';
import { lockAgainstDeletion } from '../../queries/accounts/users.js';
import { findOwnGuideProfile } from '../../queries/catalog/guideProfiles.js';
import {
  findOwnPackage,
  insertPackage,
  listOwnPackages,
  listPackageIds,
  replaceScheduleRules,
  updatePackageRow,
} from '../../queries/catalog/packages.js';
import { copyPhotos } from '../../queries/catalog/photos.js';
import { serializePackage } from '../../serializers/catalog/packages.js';
import { runIdempotently } from '../idempotency.js';
import { applyPackageEditToSlots, regenerateSlots } from '../schedule/steps/slotGeneration.js';
import { announceMeetingPointChange } from './steps/meetingPoints.js';

/** Returns the user's package with its photos and rules. Anyone else's is a 404 error. */
export async function getOwnPackage(connection, user, packageId) {
  const tripPackage = await findOwnPackage(connection, user.id, packageId);
  if (!tripPackage) throw createNotFoundError('package', packageId);
  return tripPackage;
}

export function listCurrencies() {
  const items = Object.entries(CURRENCY_EXPONENTS).map(([code, exponent]) => ({ code, exponent }));
  return { items, next_cursor: null };
}

export async function listGuidePackages({ config, database, clock }, user, { cursor, limit }) {
  assertGuide(user);
  const after = decodeCursor(cursor, ['integer', 'string', 'uuid']);
  const [guide, rows] = await Promise.all([
    findOwnGuideProfile(database, user.id),
    listOwnPackages(database, user.id, { now: clock.now(), after, limit: limit + 1 }),
  ]);
  return createPage(rows, limit, {
    getCursorValues: (row) => [row.inactive_rank, row.title, row.id],
    serializeRow: (row) => ({
      ...serializePackage(config, row),
      next_slot: row.next_slot,
      upcoming_booking_count: row.upcoming_booking_count,
      unbookable_reason: getUnbookableReason(row, guide, row.next_slot !== null),
    }),
  });
}

async function insertScheduledPackage(connection, values, rules, now) {
  assertRoomForPackage((await listPackageIds(connection, values.guide_id)).length);
  const { id } = await insertPackage(connection, { ...values, created_at: now });
  await replaceScheduleRules(connection, id, rules);
  await regenerateSlots(connection, values.guide_id, [id], now);
  return id;
}

export function createPackage({ config, database, clock }, user, input, idempotency) {
  assertGuide(user);
  const values = { ...normalizePackageInput(input), ...resolvePriceList(input) };
  const rules = normalizeScheduleRules(input.schedule_rules ?? []);

  return withGuideLock(database, user.id, async (connection, guide) => {
    await lockAgainstDeletion(connection, user.id);
    const now = clock.now();
    const defaults = { guide_id: user.id, lat: guide.lat, lng: guide.lng };
    const packageId = await runIdempotently(connection, idempotency, now, () =>
      insertScheduledPackage(connection, { ...defaults, ...values }, rules, now),
    );
    return serializePackage(config, await getOwnPackage(connection, user, packageId));
  });
}

export function updatePackage(context, user, packageId, input) {
  const { config, database } = context;
  const values = normalizePackageInput(input);
  const rules = input.schedule_rules && normalizeScheduleRules(input.schedule_rules);

  return withGuideLock(database, user.id, async (connection) => {
    await lockAgainstDeletion(connection, user.id);
    const previous = await getOwnPackage(connection, user, packageId);
    const current = await updatePackageRow(connection, packageId, {
      ...values,
      ...resolvePriceList(values, previous),
    });
    if (rules) await replaceScheduleRules(connection, packageId, rules);
    await applyPackageEditToSlots(context, connection, previous, current);
    await announceMeetingPointChange(context, connection, previous, current);
    return serializePackage(config, await getOwnPackage(connection, user, packageId));
  });
}

/** The copy starts inactive, so that clients do not see it before the guide has edited it. */
export function duplicatePackage({ config, database, clock }, user, packageId, idempotency) {
  return withGuideLock(database, user.id, async (connection) => {
    const source = await getOwnPackage(connection, user, packageId);
    const values = {
      ...pickEditableFields(source),
      guide_id: user.id,
      title: createCopyTitle(source.title),
      active: false,
      // Duplicating must not undo the operator's decision to hide the content.
      hidden_at: source.hidden_at,
    };
    const now = clock.now();
    const copyId = await runIdempotently(connection, idempotency, now, async () => {
      const id = await insertScheduledPackage(connection, values, source.schedule_rules, now);
      await copyPhotos(connection, packageId, id);
      return id;
    });
    return serializePackage(config, await getOwnPackage(connection, user, copyId));
  });
}

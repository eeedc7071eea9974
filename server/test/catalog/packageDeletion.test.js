import { readdir } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { DAY_MS } from '../../src/domain/time.js';
import { cancelAsGuide } from '../support/bookingActions.js';
import { createConfirmedBooking, createOpenCheckout } from '../support/bookingFactories.js';
import {
  createImage,
  purgePhotosNextDay,
  publishPackage,
  uploadPhoto,
} from '../support/catalogFactories.js';
import { createGuide } from '../support/factories.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

const deletePackage = ({ guide, tripPackage }) => guide.api.delete(`/packages/${tripPackage.id}`);

async function publishPackageWithPhoto() {
  const guide = await createGuide(server);
  const tripPackage = await publishPackage(guide);
  const upload = await uploadPhoto(guide, tripPackage, await createImage().jpeg().toBuffer());
  return { guide, tripPackage, photo: upload.body };
}

async function countPhotoFiles(photo) {
  await purgePhotosNextDay(server);
  const fileNames = await readdir(server.context.config.photoDirectory);
  return fileNames.filter((fileName) => fileName.includes(photo.storage_key)).length;
}

test('removes a never-booked package from the list and from search', async () => {
  const fixture = await publishPackageWithPhoto();

  await deletePackage(fixture).expect(204);

  expect((await fixture.guide.api.get('/me/packages')).body.items).toEqual([]);
  expect((await server.api.get('/packages')).body.items).toEqual([]);
});

test('deletes the photo files', async () => {
  const fixture = await publishPackageWithPhoto();

  await deletePackage(fixture).expect(204);

  expect(await countPhotoFiles(fixture.photo)).toBe(0);
});

test('keeps the photo files that a duplicate shares', async () => {
  const fixture = await publishPackageWithPhoto();
  await fixture.guide.api.post(`/packages/${fixture.tripPackage.id}/duplicate`).expect(201);

  await deletePackage(fixture).expect(204);

  expect(await countPhotoFiles(fixture.photo)).toBe(2);
});

test('returns 409 for a package whose only booking was cancelled', async () => {
  const fixture = await createConfirmedBooking(server);
  await cancelAsGuide(fixture, {});

  const { body } = await deletePackage(fixture).expect(409);

  expect(body.error.code).toBe('package_has_bookings');
});

test('returns 409 while a client is paying', async () => {
  const { body } = await deletePackage(await createOpenCheckout(server)).expect(409);

  expect(body.error.code).toBe('package_has_checkout');
});

test('returns 204 once an abandoned checkout has expired', async () => {
  const fixture = await createOpenCheckout(server);
  server.clock.advance(DAY_MS);
  await server.runDueJobs();

  expect((await deletePackage(fixture)).status).toBe(204);
});

test('only bookings and the rows that deletion removes can block it', async () => {
  const rows = await server.queryRows(
    `SELECT DISTINCT conrelid::regclass::text AS table_name FROM pg_constraint
     WHERE confrelid IN ('packages'::regclass, 'slots'::regclass) AND confdeltype NOT IN ('c', 'n')
     ORDER BY 1`,
  );

  expect(rows.map((row) => row.table_name)).toEqual([
    'bookings',
    'checkouts',
    'photos',
    'schedule_rules',
    'slots',
  ]);
});

import sharp from 'sharp';
import { DAY_MS } from '../../src/domain/time.js';
import { purgeDeletedPhotos } from '../../src/services/catalog/photoFiles.js';
import { DEFAULT_PACKAGE } from './factories.js';

export const SATURDAY_AT_NINE = { weekday: 6, start_time: '09:00' };

export function buildProfileInput(overrides = {}) {
  return { slug: 'nora-lind', lat: 48.41, lng: -114.34, radius_km: 50, ...overrides };
}

/** The request body of DEFAULT_PACKAGE, on Saturdays at 09:00. */
export function buildPackageInput(overrides = {}) {
  return {
    ...DEFAULT_PACKAGE,
    schedule_rules: [SATURDAY_AT_NINE],
    ...overrides,
  };
}

/** Creates a package through the API, so that its slots are generated. */
export async function publishPackage(guide, overrides) {
  return (await guide.api.post('/packages', buildPackageInput(overrides)).expect(201)).body;
}

export async function listSlots(user, tripPackage, from = '2027-02-01', to = '2027-12-31') {
  const { body } = await user.api.get(`/packages/${tripPackage.id}/slots`, { from, to });
  return body.items;
}

export function createImage({ width = 400, height = 300, ...options } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'teal', ...options } });
}

export function uploadPhoto(guide, tripPackage, bytes) {
  return guide.api.post(`/packages/${tripPackage.id}/photos`).attach('photo', bytes, 'photo.jpg');
}

/** Moves the clock past the retention of deleted photos, and runs the job that removes their files. */
export function purgePhotosNextDay(server) {
  server.clock.advance(DAY_MS);
  return purgeDeletedPhotos(server.context);
}

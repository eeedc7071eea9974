import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { createImage, purgePhotosNextDay, uploadPhoto } from '../support/catalogFactories.js';
import { createGuide, createPackage } from '../support/factories.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();
const JPEG_BYTES = await createImage().jpeg().toBuffer();

async function createGallery(photoCount = 0) {
  const guide = await createGuide(server);
  const tripPackage = await createPackage(server, guide);
  const photos = [];
  while (photos.length < photoCount) {
    photos.push((await uploadPhoto(guide, tripPackage, JPEG_BYTES).expect(201)).body);
  }
  return { guide, tripPackage, photos, packagePath: `/packages/${tripPackage.id}` };
}

async function uploadToNewPackage(bytes) {
  const { guide, tripPackage } = await createGallery();
  return uploadPhoto(guide, tripPackage, bytes);
}

function readStoredFile(url) {
  return readFile(path.join(server.context.config.photoDirectory, path.basename(url)));
}

async function isStored(url) {
  return (await readdir(server.context.config.photoDirectory)).includes(path.basename(url));
}

describe('uploading', () => {
  test('stores a rotated photo upright and without metadata', async () => {
    const bytes = await createImage()
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 24/1 0/1' } })
      .jpeg()
      .toBuffer();

    const { body } = await uploadToNewPackage(bytes);

    for (const url of [body.card_url, body.full_url]) {
      const { width, height, exif } = await sharp(await readStoredFile(url)).metadata();
      expect({ width, height, exif }).toEqual({ width: 300, height: 400, exif: undefined });
    }
  });

  test('keeps the card image of a noisy photo under 60 kB', async () => {
    const noise = { type: 'gaussian', mean: 128, sigma: 80 };
    const bytes = await createImage({ width: 1000, height: 1000, noise }).jpeg().toBuffer();

    const { body } = await uploadToNewPackage(bytes);

    expect((await readStoredFile(body.card_url)).length).toBeLessThan(60_000);
  });

  test.each([
    ['text', Buffer.from('not an image')],
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a truncated JPEG', JPEG_BYTES.subarray(0, 400)],
    ['an empty file', Buffer.alloc(0)],
  ])('returns 400 for %s', async (description, bytes) => {
    const { status, body } = await uploadToNewPackage(bytes);

    expect(status).toBe(400);
    expect(body.error.fields.photo.code).toBe('photo_invalid');
  });

  test('returns 400 above 50 megapixels', async () => {
    const bytes = await createImage({ width: 10_000, height: 5001 })
      .jpeg({ optimizeCoding: false })
      .toBuffer();

    const { status, body } = await uploadToNewPackage(bytes);

    expect(status).toBe(400);
    expect(body.error.fields.photo).toMatchObject({ code: 'photo_too_many_pixels', limit: 50 });
  });

  test('returns 400 for a progressive JPEG above 16 megapixels', async () => {
    const image = createImage({ width: 4000, height: 4001 });

    const { status, body } = await uploadToNewPackage(
      await image.jpeg({ progressive: true }).toBuffer(),
    );

    expect(status).toBe(400);
    expect(body.error.fields.photo).toMatchObject({ code: 'photo_too_many_pixels', limit: 16 });
  });

  test('returns 413 above 10 MB', async () => {
    const { status } = await uploadToNewPackage(Buffer.alloc(10 * 1024 * 1024 + 1));

    expect(status).toBe(413);
  });

  test('accepts 10 of 12 parallel uploads', async () => {
    const { guide, tripPackage } = await createGallery();

    const responses = await Promise.all(
      Array.from({ length: 12 }, () => uploadPhoto(guide, tripPackage, JPEG_BYTES)),
    );

    const errorCodes = responses.map(({ body }) => body.error?.fields.photo.code).filter(Boolean);
    expect(errorCodes).toEqual(['photo_limit_reached', 'photo_limit_reached']);
  });
});

describe('managing', () => {
  test('makes the first photo of the new order the cover', async () => {
    const { guide, packagePath, photos } = await createGallery(3);

    await guide.api.put(`${packagePath}/photo-order`, { photo_ids: [photos[2].id] }).expect(200);

    const { body } = await server.api.get(packagePath);
    expect(body.photos.map(({ id }) => id)).toEqual([photos[2].id, photos[0].id, photos[1].id]);
    expect(body.photo_url).toBe(photos[2].card_url);
  });

  test("returns 404 when the order names another package's photo", async () => {
    const { guide, packagePath } = await createGallery();
    const { photos } = await createGallery(1);

    const response = await guide.api.put(`${packagePath}/photo-order`, {
      photo_ids: [photos[0].id],
    });

    expect(response.status).toBe(404);
  });

  test("keeps a deleted photo's files for a backup in progress", async () => {
    const { guide, packagePath, photos } = await createGallery(1);

    await guide.api.delete(`${packagePath}/photos/${photos[0].id}`).expect(204);

    await server.runDueJobs();
    expect(await isStored(photos[0].full_url)).toBe(true);
  });

  test("deletes a photo's files a day later", async () => {
    const { guide, packagePath, photos } = await createGallery(1);

    await guide.api.delete(`${packagePath}/photos/${photos[0].id}`).expect(204);

    await purgePhotosNextDay(server);
    expect(await isStored(photos[0].full_url)).toBe(false);
  });

  test('keeps the files that a duplicate still shows', async () => {
    const { guide, packagePath, photos } = await createGallery(1);
    const { body: copy } = await guide.api.post(`${packagePath}/duplicate`);

    await guide.api.delete(`${packagePath}/photos/${photos[0].id}`).expect(204);

    await purgePhotosNextDay(server);
    expect(await isStored(copy.photos[0].full_url)).toBe(true);
  });
});

describe('profile photo', () => {
  async function uploadProfilePhoto(guide) {
    const request = guide.api.post('/me/guide-profile/photo');
    return (await request.attach('photo', JPEG_BYTES, 'me.jpg').expect(200)).body.photo_url;
  }

  test('replaces the previous file', async () => {
    const guide = await createGuide(server);
    const previousUrl = await uploadProfilePhoto(guide);

    const currentUrl = await uploadProfilePhoto(guide);

    await purgePhotosNextDay(server);
    expect([await isStored(previousUrl), await isStored(currentUrl)]).toEqual([false, true]);
  });

  test('can be removed', async () => {
    const guide = await createGuide(server);
    await uploadProfilePhoto(guide);

    await guide.api.delete('/me/guide-profile/photo').expect(204);

    expect((await guide.api.get('/me/guide-profile')).body.photo_url).toBeNull();
  });
});

describe('an upload with options', () => {
  const PHOTO_ID = '7b0c2d6e-3a51-4f0e-9d55-0c6f1f1c9a10';

  function uploadWithQuery({ guide, tripPackage }, query) {
    return uploadPhoto(guide, tripPackage, JPEG_BYTES).query(query);
  }

  async function listStoredPhotoIds({ guide, packagePath }) {
    return (await guide.api.get(packagePath)).body.photos.map((photo) => photo.id);
  }

  test('adds one photo when it is repeated with its photo_id', async () => {
    const gallery = await createGallery();
    await uploadWithQuery(gallery, { photo_id: PHOTO_ID }).expect(201);

    await uploadWithQuery(gallery, { photo_id: PHOTO_ID }).expect(201);

    expect(await listStoredPhotoIds(gallery)).toEqual([PHOTO_ID]);
  });

  test("returns 409 for the id of another package's photo", async () => {
    const { photos } = await createGallery(1);

    const response = await uploadWithQuery(await createGallery(), { photo_id: photos[0].id });

    expect(response.status).toBe(409);
  });

  test('becomes the cover with position 0', async () => {
    const gallery = await createGallery(1);

    await uploadWithQuery(gallery, { photo_id: PHOTO_ID, position: 0 }).expect(201);

    expect(await listStoredPhotoIds(gallery)).toEqual([PHOTO_ID, gallery.photos[0].id]);
  });
});

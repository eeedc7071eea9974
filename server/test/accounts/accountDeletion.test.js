import { readdir } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../src/domain/time.js';
import { createTwoStarReview, postReport, readGuideProfile } from '../safety/support.js';
import { cancelAsGuide } from '../support/bookingActions.js';
import {
  createCompletedBooking,
  createConfirmedBooking,
  createOpenCheckout,
  createPendingBooking,
} from '../support/bookingFactories.js';
import { createImage, purgePhotosNextDay, uploadPhoto } from '../support/catalogFactories.js';
import { createBookableSlot, createClient, createGuide } from '../support/factories.js';
import { listNotifications } from '../support/notifications.js';
import { createOutsideFixture } from '../support/outsideBookingFactories.js';
import { createPhoneInvite, redeemInvite } from '../support/reviewFactories.js';
import { useTestServer } from '../support/server.js';
import { listTablesContaining } from './support.js';

const server = useTestServer();

async function readRefusalDetails(user) {
  const { body } = await user.api.delete('/me').expect(409);
  return body.error.details;
}

describe('refusal', () => {
  test('names the client’s upcoming booking', async () => {
    const { client } = await createConfirmedBooking(server);

    expect(await readRefusalDetails(client)).toEqual({
      client_booking_count: 1,
      guide_booking_count: 0,
      checkout_count: 0,
      refund_count: 0,
    });
  });

  test('names the guide’s unanswered request', async () => {
    const { guide } = await createPendingBooking(server);

    expect(await readRefusalDetails(guide)).toMatchObject({ guide_booking_count: 1 });
  });

  test('names an open checkout', async () => {
    const { client } = await createOpenCheckout(server);

    expect(await readRefusalDetails(client)).toMatchObject({ checkout_count: 1 });
  });

  test.each(['pending', 'rejected'])('names a refund that is %s', async (kind) => {
    const fixture = await createConfirmedBooking(server);
    server.gateway.injectFault('createRefund', { kind });
    await cancelAsGuide(fixture);

    expect(await readRefusalDetails(fixture.guide)).toMatchObject({ refund_count: 1 });
  });

  test('ends 30 days after a refund failed', async () => {
    const fixture = await createConfirmedBooking(server);
    server.gateway.injectFault('createRefund', { kind: 'rejected' });
    await cancelAsGuide(fixture);

    server.clock.advance(30 * DAY_MS);

    expect((await fixture.client.api.delete('/me')).status).toBe(204);
  });

  test('is announced by GET /me/deletion-blockers', async () => {
    const { client } = await createPendingBooking(server);

    const { body } = await client.api.get('/me/deletion-blockers').expect(200);

    expect(body.client_booking_count).toBe(1);
  });
});

describe('deleting a client', () => {
  test('ends the session', async () => {
    const client = await createClient(server);

    await client.api.delete('/me').expect(204);

    expect((await client.api.get('/me')).status).toBe(401);
  });

  test('says why the session ended when the deletion is repeated', async () => {
    const client = await createClient(server);
    await client.api.delete('/me').expect(204);

    const { body } = await client.api.delete('/me').expect(401);

    expect(body.error.details).toEqual({ reason: 'account_deleted' });
  });

  test('erases their details from an outside booking that they reviewed', async () => {
    const { client, token } = await createPhoneInvite(server);
    await redeemInvite(client, token).expect(201);

    await client.api.delete('/me').expect(204);

    expect(await listTablesContaining(server, ['Ida Berg', '+14065550142'])).toEqual([]);
  });

  test('leaves their personal data in no table', async () => {
    const client = await createClient(server, { phone: '+14065550177' });
    const { guide } = await createTwoStarReview(server, { client });
    await postReport(client, 'guide', guide.id, { details: 'Call me back.' }).expect(204);

    await client.api.delete('/me').expect(204);

    const texts = ['Jo Park', client.email, client.phone, 'The boat leaked.', 'Call me back.'];
    expect(await listTablesContaining(server, texts)).toEqual([]);
  });

  test('removes their name from the guide’s notifications', async () => {
    const { client, guide } = await createCompletedBooking(server);

    await client.api.delete('/me').expect(204);

    expect(await listNotifications(guide)).toMatchObject([
      { title: 'New booking from Former guest' },
    ]);
  });

  test('keeps the payment in the guide’s sales', async () => {
    const { client, guide } = await createCompletedBooking(server);

    await client.api.delete('/me').expect(204);

    const { body } = await guide.api.get('/me/sales', { from: '2027-02-01', to: '2027-02-28' });
    expect(body.items).toMatchObject([{ client_name: 'Former guest', amount_cents: 10000 }]);
  });

  test('takes their review out of the guide’s rating', async () => {
    const { client, guide } = await createTwoStarReview(server);

    await client.api.delete('/me').expect(204);

    expect(await readGuideProfile(server, guide)).toMatchObject({
      rating_avg: null,
      rating_count: 0,
    });
  });

  test('drops the emails that were still queued for them', async () => {
    const { client } = await createCompletedBooking(server);
    await client.api.delete('/me').expect(204);

    await server.runQueuedJobs();

    expect(server.mailbox.listMessages(client.email)).toEqual([]);
    expect(await server.queryRows('SELECT id FROM graphile_worker.jobs')).toEqual([]);
  });
});

describe('deleting a guide', () => {
  test('leaves their personal data and their outside clients’ in no table', async () => {
    const fixture = await createOutsideFixture(server, {
      client_name: 'Tom Beck',
      client_email: 'tom@example.com',
    });
    const { guide, slot } = fixture;
    const appFixture = await createConfirmedBooking(server, { guide, slot });
    await cancelAsGuide(appFixture, { refund_cents: 10000, message: 'I broke my wrist.' });
    await cancelAsGuide(fixture, {});

    await guide.api.delete('/me').expect(204);

    const guideTexts = ['Nora Lind', guide.email, guide.phone, guide.slug, 'I broke my wrist.'];
    expect(
      await listTablesContaining(server, [...guideTexts, 'Tom Beck', 'tom@example.com']),
    ).toEqual([]);
  });

  test('hides the profile', async () => {
    const guide = await createGuide(server);

    await guide.api.delete('/me').expect(204);

    expect((await server.api.get(`/guides/${guide.slug}`)).status).toBe(404);
  });

  test('hides the packages', async () => {
    const { guide, tripPackage } = await createBookableSlot(server);

    await guide.api.delete('/me').expect(204);

    expect((await server.api.get(`/packages/${tripPackage.id}`)).status).toBe(404);
    expect((await server.api.get('/packages')).body.items).toEqual([]);
  });

  test('deletes the photo files', async () => {
    const { guide, tripPackage } = await createBookableSlot(server);
    await uploadPhoto(guide, tripPackage, await createImage().jpeg().toBuffer()).expect(201);

    await guide.api.delete('/me').expect(204);
    await server.runQueuedJobs();
    await purgePhotosNextDay(server);

    expect(await readdir(server.context.config.photoDirectory)).toEqual([]);
  });

  test('withdraws their endorsements', async () => {
    const endorser = await createGuide(server);
    const endorsee = await createGuide(server);
    await endorser.api.put(`/guides/${endorsee.slug}/endorsement`);
    expect((await readGuideProfile(server, endorsee)).endorsement_count).toBe(1);

    await endorser.api.delete('/me').expect(204);

    expect((await readGuideProfile(server, endorsee)).endorsement_count).toBe(0);
  });

  test('keeps a client’s past booking readable', async () => {
    const { client, guide, booking } = await createCompletedBooking(server);

    await guide.api.delete('/me').expect(204);

    const { body } = await client.api.get(`/bookings/${booking.id}`).expect(200);
    expect(body.package_title).toBe('Emerald Lake by kayak');
  });
});

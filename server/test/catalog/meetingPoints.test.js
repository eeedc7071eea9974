import { describe, expect, test } from 'vitest';
import {
  createCompletedBooking,
  createConfirmedBooking,
  readBooking,
} from '../support/bookingFactories.js';
import { buildProfileInput } from '../support/catalogFactories.js';
import { createGuide, createPackage } from '../support/factories.js';
import { listNotificationsOfType, receiveEmail } from '../support/notifications.js';
import { createOutsideFixture } from '../support/outsideBookingFactories.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

const NEW_MEETING_POINT = { meeting_point_name: 'South dock', lat: 48.2, lng: -114.1 };
const HONOLULU = { lat: 21.31, lng: -157.86 };

function editPackage({ guide, tripPackage }, changes) {
  return guide.api.patch(`/packages/${tripPackage.id}`, changes).expect(200);
}

const listChangeNotifications = ({ client }) =>
  listNotificationsOfType(client, 'meeting_point_changed');

describe('editing a package', () => {
  test('tells a booked client the new meeting point', async () => {
    const fixture = await createConfirmedBooking(server);

    await editPackage(fixture, NEW_MEETING_POINT);

    const [notification] = await listChangeNotifications(fixture);
    expect(notification.body).toContain('Meet at South dock.');
  });

  test('emails the guest of an outside booking an updated calendar event', async () => {
    const fixture = await createOutsideFixture(server, { client_email: 'eli@example.com' });
    await server.runQueuedJobs();

    await editPackage(fixture, NEW_MEETING_POINT);

    const email = await receiveEmail(server, 'eli@example.com');
    expect(email.subject).toContain('Your meeting point has changed');
    expect(email.attachments[0].content.toString()).toContain('LOCATION:South dock');
  });

  test('tells no one when the meeting point is sent unchanged', async () => {
    const fixture = await createConfirmedBooking(server);

    await editPackage(fixture, { title: 'Renamed', lat: 48.41, meeting_point_name: '' });

    expect(await listChangeNotifications(fixture)).toEqual([]);
  });

  test('does not tell the client of a past trip', async () => {
    const fixture = await createCompletedBooking(server);

    await editPackage(fixture, NEW_MEETING_POINT);

    expect(await listChangeNotifications(fixture)).toEqual([]);
  });

  test('counts the bookings to be told for the owner alone', async () => {
    const { guide, client, tripPackage } = await createConfirmedBooking(server);
    const readCount = async (user) =>
      (await user.api.get(`/packages/${tripPackage.id}`)).body.upcoming_booking_count;

    expect([await readCount(guide), await readCount(client)]).toEqual([1, null]);
  });
});

describe("moving the profile's pin", () => {
  function moveToHonolulu(guide) {
    return guide.api.put('/me/guide-profile', buildProfileInput(HONOLULU)).expect(200);
  }

  test.each([
    ['moves a package at the area pin', {}, HONOLULU],
    ['leaves a package with its own pin', { lat: 48.5 }, { lat: 48.5, lng: -114.34 }],
  ])('%s', async (title, overrides, expectedPin) => {
    const guide = await createGuide(server);
    const tripPackage = await createPackage(server, guide, overrides);

    await moveToHonolulu(guide);

    expect((await guide.api.get(`/packages/${tripPackage.id}`)).body).toMatchObject(expectedPin);
  });

  test("tells the moved package's clients", async () => {
    const fixture = await createConfirmedBooking(server);

    await moveToHonolulu(fixture.guide);

    expect(await listChangeNotifications(fixture)).toHaveLength(1);
  });

  test("keeps a booking's local time and zone", async () => {
    const fixture = await createConfirmedBooking(server);

    await moveToHonolulu(fixture.guide);

    expect(await readBooking(fixture)).toMatchObject({
      local_time: '09:00',
      time_zone: 'America/Denver',
    });
  });
});

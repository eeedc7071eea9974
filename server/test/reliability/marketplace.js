import { guessSettings } from '../../src/domain/clients/importSettings.js';
import { insertClientRecord } from '../../src/queries/clients/clientRecords.js';
import { insertImport } from '../../src/queries/clients/imports.js';
import { insertGuestForm } from '../../src/queries/waivers/guestForms.js';
import {
  createAuthorizedCheckout,
  createCompletedBooking,
  createConfirmedBooking,
  createPendingBooking,
} from '../support/bookingFactories.js';
import { createImage, uploadPhoto } from '../support/catalogFactories.js';
import { createClient, createGuide, createPackage, createSlot } from '../support/factories.js';
import { createAcceptedHandover, createHandover } from '../support/handoverFactories.js';
import { getInviteToken } from '../support/reviewFactories.js';

const SHEETS = [{ name: '', headings: ['Name'], rows: [{ row_number: 2, cells: ['Eli Moss'] }] }];

/** One guide and one client, with a resource of every kind between them. */
export async function createMarketplace(server) {
  const guide = await createGuide(server, { slug: 'nora-lind' });
  const client = await createClient(server, { phone: '+14065550142' });
  const tripPackage = await createPackage(server, guide, { capacity: 10 });
  const requestPackage = await createPackage(server, guide, { booking_mode: 'request' });
  const createSlotOn = (day, slotPackage = tripPackage) =>
    createSlot(server, slotPackage, { starts_at: `2027-02-${day}T16:00:00Z` });
  const createBookingOn = async (createBooking, day, slotPackage) =>
    (await createBooking(server, { client, slot: await createSlotOn(day, slotPackage) })).booking;
  const createResource = async (user, path, body) =>
    (await user.api.post(path, body).expect(201)).body;

  const reviewed = await createBookingOn(createCompletedBooking, '02');
  const completed = await createBookingOn(createCompletedBooking, '03');
  const confirmed = await createBookingOn(createConfirmedBooking, '10');
  const freeSlot = await createSlotOn('12');
  const photoBytes = await createImage().jpeg().toBuffer();
  const invite = await createResource(guide, `/bookings/${completed.id}/review-invites`);
  const feed = await createResource(guide, '/me/calendar-feed');
  const outsideInput = { slot_id: confirmed.slot_id, client_name: 'Eli Moss', party_size: 1 };
  const createBookingFixture = async (day) => ({
    guide,
    client,
    booking: await createBookingOn(createConfirmedBooking, day),
  });

  return {
    guide,
    client,
    tripPackage,
    completed,
    confirmed,
    freeSlot,
    photoBytes,
    guestForm: await insertGuestForm(server.database, {
      booking_id: confirmed.id,
      guide_id: guide.id,
      package_id: tripPackage.id,
      package_title: tripPackage.title,
      guest_name: 'Eli Moss',
      answers: [],
      waiver_text: 'I can swim.',
      created_at: server.clock.now(),
    }),
    offered: await createHandover(server, await createBookingFixture('15')),
    accepted: await createAcceptedHandover(server, await createBookingFixture('16')),
    unbookedPackage: await createPackage(server, guide),
    pending: await createBookingOn(createPendingBooking, '11', requestPackage),
    checkout: (await createAuthorizedCheckout(server, { client, slot: freeSlot })).checkout,
    review: await createResource(client, `/bookings/${reviewed.id}/review`, { rating: 5 }),
    photo: (await uploadPhoto(guide, tripPackage, photoBytes)).body,
    outside: await createResource(guide, '/outside-bookings', {
      ...outsideInput,
      amount_cents: 5000,
    }),
    conversation: await createResource(client, '/conversations', {
      guide_slug: guide.slug,
      text: 'Is there parking?',
    }),
    clientRecord: await insertClientRecord(
      server.database,
      guide.id,
      { name: 'Ida Berg' },
      server.clock.now(),
    ),
    importDraft: await insertImport(server.database, {
      guide_id: guide.id,
      file_name: 'clients.csv',
      sheets: SHEETS,
      settings: guessSettings(SHEETS, 'US'),
      created_at: server.clock.now(),
    }),
    timeBlock: await createResource(guide, '/time-blocks', {
      start_date: '2027-03-01',
      end_date: '2027-03-01',
    }),
    notification: (await guide.api.get('/me/notifications')).body.items[0],
    inviteToken: getInviteToken(invite),
    feedToken: feed.url.split('/').at(-2),
  };
}

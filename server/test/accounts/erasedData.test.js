import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../src/domain/time.js';
import {
  buildCsv,
  createImportingGuide,
  importFile,
  listClients,
  previewFile,
} from '../clients/support.js';
import { createLinkPath, payByCard } from '../payments/support.js';
import { createCompletedBooking } from '../support/bookingFactories.js';
import { createBrowser, readText } from '../support/browser.js';
import { createClient } from '../support/factories.js';
import { createConversation, postMessage, QUESTION } from '../support/messageFactories.js';
import { receiveEmail } from '../support/notifications.js';
import { createOutsideFixture } from '../support/outsideBookingFactories.js';
import { useTestServer } from '../support/server.js';
import {
  bookOffer,
  createOffer,
  createWaiverBooking,
  signWaiver,
  WAIVER_TEXT,
  WEIGHT,
} from '../waivers/support.js';
import { openCheckout, VISITOR_FIELDS } from '../web/support.js';
import { listTablesContaining } from './support.js';

const server = useTestServer();

const PRIVATE_TEXT = 'Allergic to penicillin';

const listTables = (...texts) => listTablesContaining(server, texts);
const deleteAccount = (user) => user.api.delete('/me').expect(204);

async function completeTrip() {
  server.clock.advance(10 * DAY_MS);
  await server.runDueJobs();
}

describe('deleting a client', () => {
  test('erases both sides of their conversations', async () => {
    const { client, guide, conversation } = await createConversation(server);
    await postMessage(guide, conversation, 'It is calm until noon.').expect(201);

    await deleteAccount(client);

    expect(await listTables(QUESTION, 'It is calm until noon.', 'Jo Park')).toEqual([]);
  });

  test('erases the guide’s record of them, with its note', async () => {
    const { client, guide } = await createCompletedBooking(server);
    const [record] = await listClients(guide);
    await guide.api.patch(`/me/clients/${record.id}`, { note: PRIVATE_TEXT }).expect(200);

    await deleteAccount(client);

    expect(await listTables(PRIVATE_TEXT)).toEqual([]);
  });

  test('erases their answers at checkout', async () => {
    const offer = await createOffer(server, { questions: [{ id: 'health', label: 'Health' }] });
    await bookOffer(server, offer, { answers: [{ question_id: 'health', value: PRIVATE_TEXT }] });
    await completeTrip();

    await deleteAccount(offer.client);

    expect(await listTables(PRIVATE_TEXT)).toEqual([]);
  });

  test('erases their party’s guest forms that have no signature', async () => {
    const fixture = await bookOffer(server, await createOffer(server, { questions: [WEIGHT] }));
    await signWaiver(server, fixture, 'Ana Diaz', { 'answers.weight': 'sixty kilos' });
    const tablesBefore = await listTables('Ana Diaz');
    await completeTrip();

    await deleteAccount(fixture.client);

    expect([tablesBefore, await listTables('Ana Diaz')]).toEqual([['guest_forms'], []]);
  });

  test('erases a checkout form that they left while signed in', async () => {
    const { client, submit } = await openCheckout(server, { isSignedIn: true });
    await submit({ intent: 'update', email: undefined, contact_note: PRIVATE_TEXT });

    await deleteAccount(client);

    expect(await listTables(PRIVATE_TEXT)).toEqual([]);
  });

  test('erases a checkout form that they left with their email as a visitor', async () => {
    const client = await createClient(server, { email: VISITOR_FIELDS.email });
    const { submit } = await openCheckout(server);
    await submit({ intent: 'update', email: 'Jo@Example.com', contact_note: PRIVATE_TEXT });

    await deleteAccount(client);

    expect(await listTables(PRIVATE_TEXT)).toEqual([]);
  });

  test('revokes the secret links in their emails', async () => {
    const { client } = await createCompletedBooking(server);
    const [url] = (await receiveEmail(server, client.email)).text.match(/https:\S+\?key=\S+/);

    await deleteAccount(client);

    expect(readText(await createBrowser(server).open(url))).toContain('This link no longer works');
  });

  test('keeps their tip in the guide’s books', async () => {
    const fixture = await createCompletedBooking(server);
    await payByCard(server, fixture, 1500, 'tip');

    await deleteAccount(fixture.client);

    const { body } = await fixture.guide.api.get(`/bookings/${fixture.booking.id}`).expect(200);
    expect(body).toMatchObject({ client_name: 'Former guest', tip_cents: 1500 });
  });
});

describe('deleting a guide', () => {
  test('erases their imported bookings’ guests and an unfinished import', async () => {
    const { guide } = await createImportingGuide(server);
    await importFile(guide, buildCsv({ date: '2026-10-17' }));
    await previewFile(guide, buildCsv({ name: 'Rita Cole', email: 'rita@example.com' }));

    await deleteAccount(guide);

    const texts = ['Walt Brennan', 'walt@example.com', 'Rita Cole', 'season.csv'];
    expect(await listTables(...texts)).toEqual([]);
  });

  test('erases their conversations, and their note on a booking from one', async () => {
    const { guide, conversation, slot } = await createConversation(server);
    const input = {
      slot_id: slot.id,
      client_name: 'Jo',
      party_size: 2,
      contact_note: PRIVATE_TEXT,
    };
    await guide.api.post(`/conversations/${conversation.id}/bookings`, input).expect(201);
    await completeTrip();

    await deleteAccount(guide);

    expect(await listTables(QUESTION, PRIVATE_TEXT)).toEqual([]);
  });

  test('erases their waiver and its signatures', async () => {
    const fixture = await createWaiverBooking(server);
    await signWaiver(server, fixture, 'Ana Diaz');
    await completeTrip();

    await deleteAccount(fixture.guide);

    expect(await listTables(WAIVER_TEXT, 'Ana Diaz')).toEqual([]);
  });

  test('stops their payment links', async () => {
    const fixture = await createOutsideFixture(server);
    const path = await createLinkPath(fixture, 10000);
    await completeTrip();
    await deleteAccount(fixture.guide);

    const response = await createBrowser(server).post(path, { amount_cents: 10000 });

    expect(response.status).toBe(409);
    expect(await server.gateway.listPayments()).toEqual([]);
  });
});

import { parse } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';
import { createCompletedBooking, createConfirmedBooking } from '../support/bookingFactories.js';
import { createBookableSlot, createClient } from '../support/factories.js';
import { createConversation } from '../support/messageFactories.js';
import { createOutsideBooking, postOutsideBooking } from '../support/outsideBookingFactories.js';
import { useTestServer } from '../support/server.js';
import { createBookings, listClients, listGuideBookings, previewFile } from './support.js';

const server = useTestServer();

const ZOE = {
  client_name: "Zoë O'Neil",
  client_email: 'zoe@example.com',
  client_phone: '+14065550187',
};

async function listNames(guide, searchText) {
  return (await listClients(guide, searchText)).map((client) => client.name);
}

describe('a booking', () => {
  const listRecordAccounts = () => server.queryRows('SELECT user_id FROM client_records');

  test.each([
    ['the same email', 1, { client_name: 'Z', client_email: 'ZOE@example.com' }],
    ['the same name and phone', 1, { ...ZOE, client_email: null }],
    ['only the same phone', 2, { client_name: 'Pat', client_phone: ZOE.client_phone }],
    ['only the same name', 2, { client_name: ZOE.client_name }],
  ])('with %s gives a client count of %i', async (description, expectedCount, input) => {
    const { guide } = await createBookings(server, ZOE, input);

    expect(await listClients(guide)).toHaveLength(expectedCount);
  });

  test('joins the client that the guide chose', async () => {
    const fixture = await createBookings(server, ZOE);

    await createOutsideBooking(fixture, { client_record_id: fixture.bookings[0].client_record_id });

    expect(await listClients(fixture.guide)).toMatchObject([{ trip_count: 2 }]);
  });

  test("returns 404 for another guide's client", async () => {
    const { bookings } = await createBookings(server, ZOE);
    const input = { client_record_id: bookings[0].client_record_id };

    expect((await postOutsideBooking(await createBookableSlot(server), input)).status).toBe(404);
  });

  test("with an account's email does not tie the client to that account", async () => {
    await createClient(server, { email: ZOE.client_email });

    await createBookings(server, ZOE);

    expect(await listRecordAccounts()).toEqual([{ user_id: null }]);
  });

  test('in the app ties the client with that email to the account', async () => {
    const { guide, slot, path } = await createBookings(server, ZOE);
    const client = await createClient(server, { email: ZOE.client_email });

    await createConfirmedBooking(server, { client, slot });

    expect(await listRecordAccounts()).toEqual([{ user_id: client.id }]);
    expect((await guide.api.get(path)).body.trip_count).toBe(2);
  });

  test("that is its client's only one carries a corrected name to the list", async () => {
    const { guide, bookings } = await createBookings(server, { client_name: 'Hnak' });

    await guide.api
      .patch(`/outside-bookings/${bookings[0].id}`, { client_name: 'Hank' })
      .expect(200);

    expect(await listNames(guide)).toEqual(['Hank']);
  });
});

test('a first message adds the client without their email', async () => {
  const { guide } = await createConversation(server);

  expect(await listClients(guide)).toMatchObject([{ name: 'Jo Park', email: null, trip_count: 0 }]);
});

test.each(['neil zoe', 'ONEIL', '(406) 555-0187', '0187', 'zoe@example.com', 'zoe 0187'])(
  'the search %s finds one client',
  async (searchText) => {
    const { guide } = await createBookings(server, ZOE, { client_name: 'Eli Moss' });

    expect(await listNames(guide, searchText)).toEqual(["Zoë O'Neil"]);
  },
);

test('the search finds a client by their edited name', async () => {
  const { guide, path } = await createBookings(server, ZOE);

  await guide.api.patch(path, { name: 'Zoë Marsh' }).expect(200);

  expect(await listNames(guide, 'marsh')).toEqual(['Zoë Marsh']);
});

test('the search finds a client whose name folds to several times its length', async () => {
  // Each of these squared Katakana words folds to as many as six characters.
  const ligatures = Array.from({ length: 88 }, (value, index) =>
    String.fromCodePoint(0x3300 + index),
  );
  const name = `Jo ${ligatures.join('')}`;
  const { guide } = await createBookings(server, { client_name: name });

  expect(await listNames(guide, 'jo')).toEqual([name]);
});

test("a job leaves nothing in the search index's pending list", async () => {
  await createBookings(server, ZOE);

  await server.runDueJobs();

  const query = "SELECT gin_clean_pending_list('bookings_upcoming_search_index') AS page_count";
  expect(await server.queryRows(query)).toEqual([{ page_count: 0 }]);
});

test("a client's totals cover all their bookings", async () => {
  const { guide, path } = await createBookings(
    server,
    { ...ZOE, paid: true },
    { ...ZOE, paid_cents: 2500 },
  );

  const { body } = await guide.api.get(path);

  expect(body.totals).toEqual([{ currency: 'USD', paid_cents: 12500, due_cents: 7500 }]);
});

test("a client's history has only their bookings", async () => {
  const { guide, bookings } = await createBookings(server, ZOE, {});

  const history = await listGuideBookings(guide, {
    client_record_id: bookings[0].client_record_id,
  });

  expect(history).toMatchObject([{ id: bookings[0].id }]);
});

describe('an edit', () => {
  test('reaches upcoming outside bookings', async () => {
    const { guide, path } = await createBookings(server, ZOE);

    await guide.api.patch(path, { phone: '406 555 0199' }).expect(200);

    expect(await listGuideBookings(guide)).toMatchObject([{ client_phone: '+14065550199' }]);
  });

  test("returns 400 for another client's email", async () => {
    const { guide, path } = await createBookings(server, {}, ZOE);

    const { body } = await guide.api.patch(path, { email: ZOE.client_email }).expect(400);

    expect(body.error.fields.email.code).toBe('client_email_taken');
  });
});

describe('two clients with one phone number', () => {
  const WORK = { ...ZOE, client_name: 'Zoe at work', client_email: 'zoe@work.example' };

  async function createMergedClients() {
    const fixture = await createBookings(server, ZOE, WORK);
    const input = { duplicate_id: fixture.bookings[1].client_record_id };
    await fixture.guide.api.post(`${fixture.path}/merge`, input).expect(200);
    return fixture;
  }

  test('are suggested for a merge', async () => {
    const { guide, path } = await createBookings(server, ZOE, WORK);

    expect((await guide.api.get(path)).body.merge_suggestions).toMatchObject([
      { name: 'Zoe at work' },
    ]);
  });

  test('merge into one with both bookings', async () => {
    const { guide } = await createMergedClients();

    expect(await listClients(guide)).toMatchObject([{ email: ZOE.client_email, trip_count: 2 }]);
  });

  test("stay merged when the duplicate's email books again", async () => {
    const fixture = await createMergedClients();

    await createOutsideBooking(fixture, WORK);

    expect(await listClients(fixture.guide)).toMatchObject([{ trip_count: 3 }]);
  });
});

describe('erasing a client', () => {
  test('returns 409 while they have an upcoming trip', async () => {
    const { guide, path } = await createBookings(server, ZOE);

    const { body } = await guide.api.delete(path).expect(409);

    expect(body.error.code).toBe('client_has_upcoming_booking');
  });

  test('keeps the amounts and the signature, without details or answers', async () => {
    const { guide, path } = await createBookings(server, {
      ...ZOE,
      paid: true,
      contact_note: 'Vegan',
    });
    await server.queryRows(`
      UPDATE bookings SET answers = '[{"label": "Weight", "value": "70"}]';
      INSERT INTO guest_forms (booking_id, guide_id, package_title, guest_name, answers, waiver_text, created_at)
      SELECT id, guide_id, package_title, client_name, answers, 'I can swim.', created_at FROM bookings`);
    server.clock.set('2027-03-01T00:00Z');

    await guide.api.delete(path).expect(204);

    const rows = await server.queryRows(`
      SELECT client_name, client_email, client_phone, contact_note, paid_cents, waiver_text,
        bookings.answers || guest_forms.answers AS answers
      FROM bookings JOIN guest_forms ON booking_id = bookings.id`);
    expect(rows).toEqual([
      {
        client_name: 'Former guest',
        client_email: null,
        client_phone: null,
        contact_note: '',
        paid_cents: 10000,
        waiver_text: 'I can swim.',
        answers: [],
      },
    ]);
  });
});

test("deleting a client's account removes them from the list", async () => {
  const { guide, slot } = await createBookableSlot(server);
  const client = await createClient(server);
  await createCompletedBooking(server, { client, slot });

  await client.api.delete('/me').expect(204);

  expect(await listClients(guide)).toEqual([]);
});

test("deleting a guide's account removes their clients and imports", async () => {
  const { guide } = await createConversation(server);
  await previewFile(guide, 'Name\nWalt');

  await guide.api.delete('/me').expect(204);

  expect(
    await server.queryRows('SELECT id FROM client_records UNION SELECT id FROM imports'),
  ).toEqual([]);
});

describe('the export', () => {
  async function downloadCsv(guide) {
    return (await guide.api.get('/me/clients.csv').responseType('blob').expect(200)).body;
  }

  test('keeps cells that look like formulas as text', async () => {
    const { guide } = await createBookings(server, { ...ZOE, client_name: '=1+1' });

    const rows = parse(await downloadCsv(guide), { bom: true, columns: true });

    expect(rows).toMatchObject([{ Name: "'=1+1", Phone: "'+14065550187", 'Due in all': '100' }]);
  });

  test('is imported as the same clients', async () => {
    const { guide } = await createBookings(server, ZOE);

    const { rows } = await previewFile(guide, await downloadCsv(guide));

    expect(rows).toMatchObject([{ ...ZOE, kind: 'client', status: 'duplicate' }]);
  });
});

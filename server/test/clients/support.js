import { readFileSync } from 'node:fs';
import { createBookableSlot, createGuide, createPackage } from '../support/factories.js';
import { createOutsideBooking } from '../support/outsideBookingFactories.js';

const HEADER = 'Name,Email,Trip,Date,Time,People,Price,Deposit,Paid on';

/** A guide whose packages are "Lake crossing" and "Sunset paddle": 6 seats at $50. */
export async function createImportingGuide(server, packageOverrides) {
  const guide = await createGuide(server);
  const createTitled = (title) =>
    createPackage(server, guide, { title, capacity: 6, ...packageOverrides });
  return {
    guide,
    lake: await createTitled('Lake crossing'),
    sunset: await createTitled('Sunset paddle'),
  };
}

export function readFixture(fileName) {
  return readFileSync(new URL(`fixtures/${fileName}`, import.meta.url));
}

/** A CSV file with one booking for each of `rows`, whose keys replace the default cells. */
export function buildCsv(...rows) {
  const defaults = {
    name: 'Walt Brennan',
    email: 'walt@example.com',
    trip: 'Lake crossing',
    date: '2027-06-19',
    time: '07:30',
    people: 2,
    price: 480,
    deposit: 240,
    paidOn: '',
  };
  const lines = rows.map((row) =>
    Object.values({ ...defaults, ...row }).map((cell) => `"${cell}"`),
  );
  return [HEADER, ...lines].join('\n');
}

export function postFile(guide, content) {
  return guide.api.post('/me/imports').attach('file', Buffer.from(content), 'season.csv');
}

export async function previewFile(guide, content) {
  return (await postFile(guide, content).expect(201)).body;
}

export async function changeImport(guide, draft, change) {
  return (await guide.api.patch(`/me/imports/${draft.id}`, change).expect(200)).body;
}

export function postCommit(guide, draft, input) {
  return guide.api.post(`/me/imports/${draft.id}/commit`).query(input ?? {});
}

export async function importFile(guide, content, input) {
  return (await postCommit(guide, await previewFile(guide, content), input).expect(200)).body;
}

export async function listGuideBookings(guide, query) {
  return (await guide.api.get('/me/bookings', { role: 'guide', ...query }).expect(200)).body.items;
}

export async function listClients(guide, searchText) {
  return (await guide.api.get('/me/clients', { q: searchText }).expect(200)).body.items;
}

export async function readSales(guide) {
  return (await guide.api.get('/me/sales', { from: '2026-09-01', to: '2027-02-28' })).body;
}

/** A guide with an outside booking for each of `inputs`. `path` is that of the first one's client. */
export async function createBookings(server, ...inputs) {
  const fixture = await createBookableSlot(server, { capacity: 20 });
  const bookings = [];
  for (const input of inputs) bookings.push(await createOutsideBooking(fixture, input));
  return { ...fixture, bookings, path: `/me/clients/${bookings[0].client_record_id}` };
}

import { saveGuestLists } from '../../src/hooks/queries/schedule/guestLists';
import { configureApiClient } from '../../src/lib/api/client';
import { findListedBooking } from '../../src/lib/bookings/bookingCache';
import { addDaysToDate } from '../../src/lib/format/dates';
import { API_URL, NETWORK_FAILURE } from '../support';
import { createTestQueryClient } from '../support/createTestQueryClient';
import { stubApi } from '../support/stubApi';
import { createSlot, TODAY } from './fixtures';

const HOUR_MS = 60 * 60 * 1000;

let queryClient;

beforeEach(() => {
  configureApiClient({ baseUrl: API_URL, getToken: () => 'session-token' });
  queryClient = createTestQueryClient();
});

/** Returns the routes that an agenda of `slots` causes to be requested. */
async function saveAgenda(slots, { response = createSlot(), today = TODAY } = {}) {
  const requests = stubApi({ 'GET /slots/slot-1': response, 'GET /slots/slot-2': response });
  await saveGuestLists(queryClient, { today, slots });
  return requests.map((request) => request.route);
}

function saveRevision(revision, options) {
  return saveAgenda([createSlot({ revision })], options);
}

function hasSavedBooking() {
  return findListedBooking(queryClient, 'booking-1') !== undefined;
}

function advanceClock(milliseconds) {
  jest.setSystemTime(Date.now() + milliseconds);
}

test('a slot without parties is not loaded', async () => {
  expect(await saveAgenda([createSlot({ bookings: [] })])).toEqual([]);
});

test('the slots of today are loaded before past ones', async () => {
  const pastSlot = createSlot({ revision: '1', local_end_date: addDaysToDate(TODAY, -1) });

  const routes = await saveAgenda([pastSlot, createSlot({ id: 'slot-2', revision: '1' })]);

  expect(routes).toEqual(['GET /slots/slot-2', 'GET /slots/slot-1']);
});

test('a change during a request causes another', async () => {
  const requests = stubApi({ 'GET /slots/slot-1': createSlot() });
  const agendas = ['1', '2'].map((revision) => ({
    today: TODAY,
    slots: [createSlot({ revision })],
  }));

  await Promise.all(agendas.map((agenda) => saveGuestLists(queryClient, agenda)));

  expect(requests).toHaveLength(2);
});

describe('a saved guest list', () => {
  beforeEach(() => saveRevision('1'));

  test('is not loaded again while it is unchanged', async () => {
    expect(await saveRevision('1')).toEqual([]);
  });

  test('is loaded again once it has changed', async () => {
    expect(await saveRevision('2')).toHaveLength(1);
  });

  test('is loaded again after 12 hours', async () => {
    advanceClock(12 * HOUR_MS);

    expect(await saveRevision('1')).toHaveLength(1);
  });

  test('stays after a lost response', async () => {
    await saveRevision('2', { response: NETWORK_FAILURE });

    expect(hasSavedBooking()).toBe(true);
  });

  test('is loaded with the next agenda after a lost response', async () => {
    await saveRevision('2', { response: NETWORK_FAILURE });

    expect(await saveRevision('2')).toHaveLength(1);
  });

  test('is removed once its slot has no parties', async () => {
    await saveAgenda([createSlot({ bookings: [] })]);

    expect(hasSavedBooking()).toBe(false);
  });

  test.each([
    [7, true],
    [8, false],
  ])('is kept %i days after its slot: %s', async (dayCount, expectedValue) => {
    advanceClock(dayCount * 24 * HOUR_MS);

    await saveAgenda([], { today: addDaysToDate(TODAY, dayCount) });

    expect(hasSavedBooking()).toBe(expectedValue);
  });

  test('is never garbage-collected, although no screen observes it', () => {
    expect(queryClient.getQueryCache().getAll()).toMatchObject([{ gcTime: Infinity }]);
  });
});

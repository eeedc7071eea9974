import { createAuthorizedCheckout, postBooking } from '../support/bookingFactories.js';
import { buildProfileInput, listSlots, publishPackage } from '../support/catalogFactories.js';
import { createGuide } from '../support/factories.js';
import { createOutsideBooking } from '../support/outsideBookingFactories.js';

/** The date of the default slot, which runs from 09:00 to 12:00 in America/Denver. */
export const SATURDAY = '2027-02-06';

/** A package on Saturdays at 09:00 in Denver, its slot on SATURDAY, and the guide's actions. */
export async function createSchedule(server, overrides) {
  const guide = await createGuide(server);
  const tripPackage = await publishPackage(guide, overrides);
  const listFirstDaySlots = () => listSlots(guide, tripPackage, SATURDAY, SATURDAY);
  const [slot] = await listFirstDaySlots();

  /** The available seats of all the guide's slots on SATURDAY, keyed by local time. */
  async function listSeatsOnSale() {
    const { body } = await guide.api.get('/me/calendar', { from: SATURDAY, to: SATURDAY });
    const slotsOnSale = body.slots.filter((row) => row.seats_available > 0);
    return Object.fromEntries(slotsOnSale.map((row) => [row.local_time, row.seats_available]));
  }

  return {
    guide,
    tripPackage,
    slot,
    editPackage: (input) => guide.api.patch(`/packages/${tripPackage.id}`, input).expect(200),
    editSlot: (input) => guide.api.patch(`/slots/${slot.id}`, input).expect(200),
    addSlot: (input) =>
      guide.api.post(`/packages/${tripPackage.id}/slots`, { local_date: SATURDAY, ...input }),
    setTimeZone: (time_zone) =>
      guide.api.put('/me/guide-profile', buildProfileInput({ time_zone })).expect(200),
    listFirstDaySlots,
    listFirstDayTimes: async () => (await listFirstDaySlots()).map((row) => row.local_time),
    listSeatsOnSale,
  };
}

export async function createTimeBlock(guide, overrides = {}) {
  const input = { start_date: SATURDAY, end_date: SATURDAY, ...overrides };
  return (await guide.api.post('/time-blocks', input).expect(201)).body;
}

/** An outside booking of 1 seat for $50, paid, by a client with only a phone number. */
export function createCashBooking(fixture, overrides = {}) {
  return createOutsideBooking(fixture, {
    client_phone: '+14065550142',
    party_size: 1,
    amount_cents: 5000,
    paid: true,
    ...overrides,
  });
}

/** A checkout for $100 whose capture the gateway has not finished. */
export async function createCapturingCheckout(server, options) {
  const fixture = await createAuthorizedCheckout(server, options);
  server.gateway.injectFault('capturePayment', { kind: 'pending' });
  await postBooking(fixture).expect(202);
  return fixture;
}

/** The `data` of each notification of a type. */
export async function listNotificationData(server, type) {
  const rows = await server.queryRows('SELECT data FROM notifications WHERE type = $1', [type]);
  return rows.map((row) => row.data);
}

export async function listRefundedAmounts(server) {
  return (await server.gateway.listPayments()).map((payment) => payment.refunded_cents);
}

import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../src/domain/time.js';
import { createSmtpError, replaceMailbox } from '../operations/support/mailboxes.js';
import { createClient, createGuide, createPackage, createSlot } from '../support/factories.js';
import { createOutsideBooking } from '../support/outsideBookingFactories.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

const GUEST = { client_email: 'tom@example.com', client_phone: '+14065550142', party_size: 1 };

/** A guide who has emailed `addressCount` new addresses today, with a slot. */
async function createGuideWhoEmailed(addressCount, { hasPayouts = false } = {}) {
  const guide = await createGuide(server, { payouts_enabled: hasPayouts });
  const slot = await createSlot(server, await createPackage(server, guide, { capacity: 30 }));
  await server.queryRows(
    `INSERT INTO emailed_addresses (guide_id, email_hash, first_emailed_at)
     SELECT $1, hash_email(index || '@example.com'), $3 FROM generate_series(1, $2) index`,
    [guide.id, addressCount, server.clock.now()],
  );
  return { guide, slot };
}

async function countEmails(address) {
  await server.runQueuedJobs();
  return server.mailbox.listMessages(address).length;
}

describe('an outside booking for a new address', () => {
  test.each([
    { addressCount: 19, hasPayouts: false, expectedCount: 1 },
    { addressCount: 20, hasPayouts: false, expectedCount: 0 },
    { addressCount: 199, hasPayouts: true, expectedCount: 1 },
    { addressCount: 200, hasPayouts: true, expectedCount: 0 },
  ])(
    'sends $expectedCount emails after $addressCount addresses, with payouts $hasPayouts',
    async ({ addressCount, hasPayouts, expectedCount }) => {
      const fixture = await createGuideWhoEmailed(addressCount, { hasPayouts });

      const booking = await createOutsideBooking(fixture, GUEST);

      expect(await countEmails(GUEST.client_email)).toBe(expectedCount);
      expect(booking.is_email_withheld).toBe(expectedCount === 0);
    },
  );

  test('counts toward the limit, also when several arrive at once', async () => {
    const fixture = await createGuideWhoEmailed(18);

    await Promise.all(
      ['a', 'b', 'c', 'd'].map((name) =>
        createOutsideBooking(fixture, { ...GUEST, client_email: `${name}@example.com` }),
      ),
    );

    expect(await countEmails()).toBe(2);
  });
});

describe('at the limit', () => {
  test('an address that the guide has emailed before is emailed', async () => {
    const fixture = await createGuideWhoEmailed(20);

    await createOutsideBooking(fixture, { ...GUEST, client_email: '7@Example.com' });

    expect(await countEmails('7@example.com')).toBe(1);
  });

  test('an address with an account is emailed', async () => {
    const { email } = await createClient(server);

    await createOutsideBooking(await createGuideWhoEmailed(20), { ...GUEST, client_email: email });

    expect(await countEmails(email)).toBe(1);
  });

  test('a cancellation lists the guest as someone to phone', async () => {
    const fixture = await createGuideWhoEmailed(20);
    await createOutsideBooking(fixture, GUEST);

    const { body } = await fixture.guide.api
      .post(`/slots/${fixture.slot.id}/cancel`, {})
      .expect(200);

    expect(body.recipients.unreachable).toMatchObject([{ client_phone: GUEST.client_phone }]);
  });

  test('a payment request succeeds and says that the client was not notified', async () => {
    const fixture = await createGuideWhoEmailed(200, { hasPayouts: true });
    const { id } = await createOutsideBooking(fixture, GUEST);

    const { body } = await fixture.guide.api
      .post(`/bookings/${id}/payment-requests`, { amount_cents: 1000 })
      .expect(201);

    expect(body.is_client_notified).toBe(false);
    expect(await countEmails(GUEST.client_email)).toBe(0);
  });

  test('a message on the next day reaches the guest', async () => {
    const fixture = await createGuideWhoEmailed(20);
    await createOutsideBooking(fixture, GUEST);
    server.clock.advance(DAY_MS);

    const { body } = await fixture.guide.api
      .post(`/slots/${fixture.slot.id}/messages`, { message: 'Bring a hat.' })
      .expect(200);

    expect(body).toEqual({ reachable_count: 1, unreachable: [] });
    expect(await countEmails(GUEST.client_email)).toBe(1);
  });
});

describe('a review invite becomes a text message', () => {
  async function invitePastGuest({ guide, slot }) {
    const { id } = await createOutsideBooking(
      { guide },
      { ...GUEST, package_id: slot.package_id, local_date: '2027-01-20', local_time: '09:00' },
    );
    return (await guide.api.post(`/bookings/${id}/review-invites`).expect(201)).body;
  }

  test('at the limit', async () => {
    const invite = await invitePastGuest(await createGuideWhoEmailed(20));

    expect(invite).toMatchObject({ channel: 'sms', email_failure: 'limit_reached' });
    expect(server.mailbox.messages).toEqual([]);
  });

  test('when the address does not exist', async () => {
    await replaceMailbox(server, {
      onRcptTo: (address, session, done) => done(createSmtpError(550, 'No such user')),
    });

    const invite = await invitePastGuest(await createGuideWhoEmailed(0));

    expect(invite).toMatchObject({ channel: 'sms', email_failure: 'undeliverable' });
  });
});

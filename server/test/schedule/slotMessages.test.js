import { describe, expect, test } from 'vitest';
import { createConfirmedBooking } from '../support/bookingFactories.js';
import { createBookableSlot } from '../support/factories.js';
import { useTestServer } from '../support/server.js';
import { createCashBooking, listNotificationData } from './support.js';

const server = useTestServer();

function postMessage({ guide, slot }, message = 'Bring a warm layer') {
  return guide.api.post(`/slots/${slot.id}/messages`, { message });
}

describe('POST /slots/:id/messages', () => {
  test('emails app clients and outside clients with an email', async () => {
    const fixture = await createConfirmedBooking(server);
    await createCashBooking(fixture, { client_email: 'eli@trailhand.test' });

    await postMessage(fixture).expect(200);
    await server.runQueuedJobs();

    const mail = server.mailbox.messages.filter(({ text }) => text.includes('Bring a warm layer'));
    expect(mail.map(({ to }) => to).sort()).toEqual(
      [fixture.client.email, 'eli@trailhand.test'].sort(),
    );
  });

  test('returns the clients with only a phone number', async () => {
    const fixture = await createConfirmedBooking(server);
    await createCashBooking(fixture);

    const { body } = await postMessage(fixture);

    expect(body).toMatchObject({
      reachable_count: 1,
      unreachable: [{ client_name: 'Eli Moss', client_phone: '+14065550142' }],
    });
  });

  test('sends once for a repeated Idempotency-Key', async () => {
    const fixture = await createConfirmedBooking(server);
    await postMessage(fixture).set('Idempotency-Key', 'message-1');

    await postMessage(fixture).set('Idempotency-Key', 'message-1').expect(200);

    expect(await listNotificationData(server, 'guide_message')).toHaveLength(1);
  });

  test('returns 400 for a blank message', async () => {
    const { status } = await postMessage(await createBookableSlot(server), '  ');

    expect(status).toBe(400);
  });

  test('returns 429 for the 61st message of an hour', async () => {
    const fixture = await createBookableSlot(server);
    await Promise.all(Array.from({ length: 60 }, () => postMessage(fixture).expect(200)));

    const { body } = await postMessage(fixture).expect(429);

    expect(body.error.details.limit).toBe(60);
  });
});

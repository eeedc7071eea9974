import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { queueNotification } from '../../src/services/notifications/notifications.js';
import { NOTIFICATION_TYPES } from '../../src/views/notifications/index.js';
import { createClient, createGuide } from '../support/factories.js';
import { listNotifications, receiveEmail } from '../support/notifications.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

describe('a notification whose subject is not a booking', () => {
  beforeEach(() => {
    NOTIFICATION_TYPES.probe = {
      client: ({ data, guide }) => ['Seats are free', `${guide} has ${data.seat_count} seats.`],
      getTarget: () => ({ target: 'package', target_params: { package_id: 'package-1' } }),
      email: { getContent: () => ({ footer: 'You asked to be told.' }) },
    };
  });

  afterEach(() => {
    delete NOTIFICATION_TYPES.probe;
  });

  async function notifyClient() {
    const guide = await createGuide(server);
    const client = await createClient(server);
    await queueNotification(server.context, server.context.database, {
      type: 'probe',
      recipient: 'client',
      guideId: guide.id,
      userId: client.id,
      data: { seat_count: 2 },
    });
    return { guide, client };
  }

  test('is listed with its own target', async () => {
    const { client } = await notifyClient();

    expect(await listNotifications(client)).toMatchObject([
      {
        body: 'Nora Lind has 2 seats.',
        booking_id: null,
        target: 'package',
        target_params: { package_id: 'package-1' },
        is_read: false,
      },
    ]);
  });

  test('is emailed', async () => {
    const { client } = await notifyClient();

    expect((await receiveEmail(server, client.email)).subject).toBe('Seats are free');
  });

  test('is deleted with the account of its guide', async () => {
    const { guide, client } = await notifyClient();

    await guide.api.delete('/me').expect(204);

    expect(await listNotifications(client)).toEqual([]);
  });
});

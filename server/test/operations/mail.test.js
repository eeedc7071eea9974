import { describe, expect, test, vi } from 'vitest';
import { simpleParser } from 'mailparser';
import { createMailer } from '../../src/adapters/mailer.js';
import { createConfirmedBooking } from '../support/bookingFactories.js';
import { useTestServer } from '../support/server.js';
import { listJobs } from './support/jobs.js';
import { createSmtpError, replaceMailbox, startTestMailbox } from './support/mailboxes.js';

const server = useTestServer();

function rejectRecipients(responseCode, message) {
  const onRcptTo = (address, session, done) => done(createSmtpError(responseCode, message));
  return replaceMailbox(server, { onRcptTo });
}

describe('a queued email', () => {
  test('has its own Message-ID, which a retry keeps', async () => {
    const messageIds = [];
    await replaceMailbox(server, {
      async onData(stream, session, done) {
        messageIds.push((await simpleParser(stream)).messageId);
        done(createSmtpError(451, 'Try later'));
      },
    });
    await createConfirmedBooking(server);

    await server.runQueuedJobs();
    await server.runQueuedJobs();

    expect(messageIds.length).toBeGreaterThanOrEqual(4);
    expect([...new Set(messageIds)]).toEqual([
      expect.stringMatching(/^<[\w-]+@trailhand\.test>$/),
      expect.stringMatching(/^<[\w-]+@trailhand\.test>$/),
    ]);
  });

  test.each([
    [0, 550, '5.1.1 No such user'],
    [2, 450, '4.2.1 Mailbox busy'],
    [2, 550, '5.7.1 Relaying denied'],
  ])('leaves %i of 2 jobs to retry after "%i %s"', async (expectedCount, responseCode, message) => {
    await rejectRecipients(responseCode, message);
    await createConfirmedBooking(server);

    await server.runQueuedJobs();

    expect(await listJobs(server, 'send_notification_email')).toHaveLength(expectedCount);
  });
});

describe('the second of two emails', () => {
  const MESSAGE = { to: 'jo@example.com', text: 'Hi' };

  test('uses the connection of the first', async () => {
    const onConnect = vi.fn((session, done) => done());
    await replaceMailbox(server, { onConnect });
    await server.context.mailer.send(MESSAGE);

    await server.context.mailer.send(MESSAGE);

    expect(onConnect).toHaveBeenCalledTimes(1);
  });

  test('arrives when the SMTP server ends that connection', async () => {
    const mailbox = await replaceMailbox(server, {
      onMailFrom: (address, session, done) =>
        done(session.transaction > 1 && createSmtpError(421, 'Too many messages')),
    });
    await server.context.mailer.send(MESSAGE);

    await server.context.mailer.send(MESSAGE);

    expect(mailbox.messages).toHaveLength(2);
  });
});

test('a sign-in code for an address that does not exist is a 400 error on email', async () => {
  await rejectRecipients(550, 'No such user');

  const { body } = await server.api
    .post('/auth/code/request', { email: 'jo@exmaple.com' })
    .expect(400);

  expect(body.error.fields.email.code).toBe('email_undeliverable');
});

describe('an SMTP server without STARTTLS', () => {
  async function sendWithPassword(hostname) {
    const passwords = [];
    const mailbox = await startTestMailbox({
      allowInsecureAuth: true,
      onAuth({ username, password }, session, done) {
        passwords.push(password);
        done(null, { user: username });
      },
    });
    const smtpUrl = `smtp://trailhand:secret@${hostname}:${new URL(mailbox.url).port}`;
    const mailer = createMailer({ smtpUrl, mailFrom: 'hello@trailhand.test' });
    const [result] = await Promise.allSettled([mailer.send({ to: 'jo@example.com', text: 'Hi' })]);
    return { passwords, errorCode: result.reason?.code };
  }

  test('never receives the password at an address that is not loopback', async () => {
    // 0.0.0.0 reaches the test's own mailbox without being a loopback address.
    expect(await sendWithPassword('0.0.0.0')).toEqual({ passwords: [], errorCode: 'ETLS' });
  });

  test('receives the password at a loopback address', async () => {
    expect(await sendWithPassword('127.0.0.1')).toEqual({ passwords: ['secret'] });
  });
});

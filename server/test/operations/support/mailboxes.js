import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';
import { startMailbox } from '../../../dev/mailbox.js';
import { createMailer } from '../../../src/adapters/mailer.js';

export async function startTestMailbox(smtpOptions) {
  const mailbox = await startMailbox(smtpOptions);
  onTestFinished(mailbox.close);
  return mailbox;
}

/** Sends the test server's mail to an SMTP server with `smtpOptions`, until the test ends. */
export async function replaceMailbox({ context }, smtpOptions) {
  const mailbox = await startTestMailbox(smtpOptions);
  const { mailer } = context;
  context.mailer = createMailer({ ...context.config, smtpUrl: mailbox.url });
  onTestFinished(() => Object.assign(context, { mailer }));
  return mailbox;
}

export function createSmtpError(responseCode, message) {
  return Object.assign(new Error(message), { responseCode });
}

/** An SMTP server that accepts mail only with a password, and a password only after STARTTLS. */
export async function startTlsMailbox() {
  const directory = await mkdtemp(path.join(tmpdir(), 'trailhand-tls-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const [keyPath, certificatePath] = ['key.pem', 'cert.pem'].map((name) =>
    path.join(directory, name),
  );
  await promisify(execFile)('openssl', [
    ...['req', '-x509', '-newkey', 'rsa:2048', '-nodes', '-subj', '/CN=mailbox'],
    ...['-addext', 'subjectAltName=IP:127.0.0.1', '-keyout', keyPath, '-out', certificatePath],
  ]);

  const mailbox = await startTestMailbox({
    key: await readFile(keyPath),
    cert: await readFile(certificatePath),
    disabledCommands: [],
    authOptional: false,
    onAuth: ({ username }, session, done) => done(null, { user: username }),
  });
  const environment = {
    SMTP_URL: mailbox.url.replace('//', '//trailhand:secret@'),
    NODE_EXTRA_CA_CERTS: certificatePath,
  };
  return { mailbox, environment };
}

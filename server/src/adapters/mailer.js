import nodemailer from 'nodemailer';
import pTimeout from 'p-timeout';
import { hashToken } from '../domain/tokens.js';

// A sign-in code is sent during the request, which the app abandons after 15 seconds.
const SMTP_STEP_TIMEOUT_MS = 10_000;
const SEND_TIMEOUT_MS = 60_000;
const MAX_CONCURRENT_SEND_COUNT = 100;
// Below SMTP_STEP_TIMEOUT_MS, which would otherwise end an idle connection without a QUIT.
const IDLE_CONNECTION_TIMEOUT_MS = 5000;

const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/i;
// An enhanced status of 5.7.x, such as "relay access denied", faults the sender's configuration.
const POLICY_STATUS_PATTERN = /^\d{3}[ -]5\.7\./;

function isPasswordSentOverNetwork(smtpUrl) {
  const { hostname, password } = new URL(smtpUrl);
  return password !== '' && !LOOPBACK_HOST_PATTERN.test(hostname);
}

export function createMailer({ smtpUrl, mailFrom }) {
  const transportOptions = {
    url: smtpUrl,
    requireTLS: isPasswordSentOverNetwork(smtpUrl),
    dnsTimeout: SMTP_STEP_TIMEOUT_MS,
    connectionTimeout: SMTP_STEP_TIMEOUT_MS,
    greetingTimeout: SMTP_STEP_TIMEOUT_MS,
    socketTimeout: SMTP_STEP_TIMEOUT_MS,
    // A message reuses an idle connection, and never waits for a busy one.
    pool: true,
    maxConnections: MAX_CONCURRENT_SEND_COUNT,
    idleTimeout: IDLE_CONNECTION_TIMEOUT_MS,
    maxRequeues: 1,
  };
  const transport = nodemailer.createTransport(transportOptions, { from: mailFrom });
  return {
    /** @param {import('nodemailer').SendMailOptions} message */
    send: (message) => pTimeout(transport.sendMail(message), { milliseconds: SEND_TIMEOUT_MS }),
    close: () => transport.close(),
  };
}

/** True when the SMTP server will never accept this message, but may accept others. */
function isPermanentRejection({ command, responseCode, response }) {
  return (
    ['RCPT TO', 'DATA'].includes(command) &&
    responseCode >= 550 &&
    !POLICY_STATUS_PATTERN.test(response)
  );
}

export function isRecipientRejection(error) {
  return error.command === 'RCPT TO' && isPermanentRejection(error);
}

/**
 * The mailer that a job receives. Every attempt of the job gives a recipient the same Message-ID,
 * by which mail services discard a duplicate. A permanent rejection is logged and not retried.
 */
export function createJobMailer({ config, logger, mailer }, job) {
  return {
    async send(message) {
      const localPart = hashToken(JSON.stringify([job.id, job.created_at, message.to]));
      const messageId = `<${localPart}@${new URL(config.publicUrl).hostname}>`;
      try {
        await mailer.send({ messageId, ...message });
      } catch (error) {
        if (!isPermanentRejection(error)) throw error;
        const fields = { task: job.task_identifier, smtp_status: error.responseCode };
        logger.warn(fields, 'the SMTP server rejected an email permanently');
      }
    },
  };
}

import { ApiError } from '../../domain/errors.js';

/**
 * Sends an email that holds a code or a token, or throws a 503 error. It is sent during the
 * request, because a job's payload would store the secret in clear.
 */
export async function sendSecretEmail({ mailer, logger }, message) {
  try {
    await mailer.send(message);
  } catch (error) {
    logger.error({ err: error }, 'sending an email during a request failed');
    throw new ApiError('mail_unavailable', 'the SMTP server did not accept the message');
  }
}

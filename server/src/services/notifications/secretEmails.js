import { isRecipientRejection } from '../../adapters/mailer.js';
import { ApiError, createFieldError } from '../../domain/errors.js';

/**
 * Sends an email that holds a code or a token during the request, because a job's payload would
 * store the secret in clear. Throws an error on the field `email` when the address does not exist,
 * and otherwise a 503 error.
 */
export async function sendSecretEmail({ mailer, logger }, message) {
  try {
    await mailer.send(message);
  } catch (error) {
    if (isRecipientRejection(error)) {
      const reason = `the SMTP server rejected email with status ${error.responseCode}`;
      throw createFieldError('email', 'email_undeliverable', reason);
    }
    logger.error({ err: error }, 'sending an email during a request failed');
    throw new ApiError('mail_unavailable', 'the SMTP server did not accept the message');
  }
}

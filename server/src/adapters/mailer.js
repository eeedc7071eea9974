import nodemailer from 'nodemailer';

// A sign-in code is sent during the request, which the app abandons after 15 seconds.
const SMTP_TIMEOUT_MS = 10_000;

export function createMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport(
    {
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: mailFrom },
  );
  return {
    /** @param {import('nodemailer').SendMailOptions} message */
    send: (message) => transport.sendMail(message),
  };
}

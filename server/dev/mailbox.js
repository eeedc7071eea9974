import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * Starts an SMTP server on an ephemeral loopback port. `messages` holds the mail, newest first.
 * While `isFailing` is true, it refuses mail as a server in an outage would.
 * `smtpOptions` override those of smtp-server.
 */
export async function startMailbox(smtpOptions = {}) {
  const mailbox = { messages: [], isFailing: false };

  async function storeMessage(stream, session) {
    const { subject, text, html, attachments, replyTo } = await simpleParser(stream, {
      skipTextToHtml: true,
    });
    for (const { address } of session.envelope.rcptTo) {
      mailbox.messages.unshift({
        to: address,
        subject,
        text,
        html,
        attachments,
        replyTo: replyTo?.value[0],
      });
    }
  }

  const smtpServer = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    // The default, 100 ms for each connection, is a measure against spam.
    greetingDelay: 0,
    closeTimeout: 100,
    onMailFrom: (address, session, done) =>
      done(mailbox.isFailing && Object.assign(new Error('Try later'), { responseCode: 451 })),
    onData: (stream, session, done) => storeMessage(stream, session).then(() => done(), done),
    ...smtpOptions,
  });
  // A sender that disconnects mid-message is not the mailbox's failure.
  smtpServer.on('error', () => {});
  smtpServer.listen(0, '127.0.0.1');
  await once(smtpServer.server, 'listening');

  return Object.assign(mailbox, {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    listMessages: (to) => mailbox.messages.filter((message) => !to || message.to === to),
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  });
}

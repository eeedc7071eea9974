import express from 'express';
import { createGatewayPagesRouter } from './gateway/pages.js';
import { runDueJobs } from './jobs.js';
import { renderDevPage } from './views.js';

/** The endpoints under /dev; dev/README.md at the repository's root lists them. */
export function createDevRouter(context, mailbox) {
  const { clock, paymentGateway, notifier } = context;
  const router = express.Router();
  router.use(express.json(), createGatewayPagesRouter(paymentGateway));

  router.get('/mailbox', (req, res) => {
    const messages = mailbox.listMessages(req.query.to?.toLowerCase());
    res.format({
      html: () => res.send(renderDevPage('mailbox', { messages })),
      json: () =>
        res.json({
          items: messages.map(({ to, subject, text, html }) => ({ to, subject, text, html })),
        }),
    });
  });

  router.post('/clock', async (req, res) => {
    const advanceSeconds = req.body?.advance_seconds;
    if (!(Number.isFinite(advanceSeconds) && advanceSeconds >= 0)) {
      const message = `advance_seconds ${advanceSeconds} is not a number of at least 0`;
      return res.status(400).json({ error: { code: 'invalid_input', message } });
    }
    clock.advance(advanceSeconds * 1000);
    await runDueJobs(context);
    res.json({ now: clock.now() });
  });

  router.get('/payments', async (req, res) => {
    res.json({ items: await paymentGateway.listPayments() });
  });

  router.post('/payment-faults', (req, res) => {
    const { method, kind, delay_ms: delayMs, call_count: callCount = 1 } = req.body;
    paymentGateway.injectFault(method, { kind, delayMs, callCount });
    res.status(204).end();
  });

  router.delete('/payment-faults', async (req, res) => {
    paymentGateway.clearFaults();
    await paymentGateway.settlePending();
    res.status(204).end();
  });

  router.put('/card-page-origin', (req, res) => {
    paymentGateway.settings.cardPageOrigin = req.body.origin;
    res.status(204).end();
  });

  router.get('/pushes', (req, res) => {
    res.json({ items: notifier.messages });
  });

  return router;
}

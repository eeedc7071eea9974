import express from 'express';
import { formatMoney } from '../../src/domain/payments/currencies.js';
import { renderDevPage } from '../views.js';

/** The pages that a real processor would host: card entry and payout onboarding. */
export function createGatewayPagesRouter(gateway) {
  const router = express.Router();

  async function showCardPage(req, res) {
    const payment = await gateway.findPaymentRow(req.params.paymentId);
    if (!payment) return res.sendStatus(404);
    if (payment.status !== 'open') return res.redirect(303, payment.return_url);
    const amount = formatMoney(payment.amount_cents, payment.currency);
    const isChallenge = req.body?.card === 'challenge';
    res.send(renderDevPage('card', { payment, amount, isChallenge }));
  }

  router.get('/card/:paymentId', showCardPage);

  router.post('/card/:paymentId', express.urlencoded(), async (req, res) => {
    const card = req.body?.card;
    if (card !== 'challenge') await gateway.submitCard(req.params.paymentId, card);
    await showCardPage(req, res);
  });

  router.get('/onboarding/:accountId', async (req, res) => {
    const account = await gateway.findAccountRow(req.params.accountId);
    if (!account) return res.sendStatus(404);
    res.send(renderDevPage('onboarding', { account }));
  });

  router.post('/onboarding/:accountId', async (req, res) => {
    const account = await gateway.findAccountRow(req.params.accountId);
    if (!account) return res.sendStatus(404);
    await gateway.completeOnboarding(account.id);
    res.redirect(303, account.return_url);
  });

  return router;
}

import { readFile } from 'node:fs/promises';
import { createDatabase } from '../../src/database/pool.js';
import { queryRow, queryRows } from '../../src/database/rows.js';
import { addMilliseconds, DAY_MS } from '../../src/domain/time.js';
import { addFaultInjection } from './faults.js';
import { createGatewayMethods } from './methods.js';

const DECLINE_REASONS = {
  declined: 'Your card was declined.',
  insufficient_funds: 'Your card has insufficient funds.',
};

export const DEFAULT_GATEWAY_SETTINGS = {
  presentationMode: 'webview',
  // A real processor hosts the card page on its own origin. Null keeps it on this server's.
  cardPageOrigin: null,
  authorizationLifetimeMs: 7 * DAY_MS,
};

/**
 * A card processor that keeps its state in its own schema, through its own connections. It
 * survives restarts, serves several processes, and never joins the caller's transaction.
 */
export async function createFakePaymentGateway({ config, clock, logger }) {
  const database = createDatabase({
    databaseUrl: config.databaseUrl,
    poolSize: 4,
    // A real processor does not write to the server's disk.
    isCommitSynchronous: false,
    logger,
  });
  await database.query(await readFile(new URL('schema.sql', import.meta.url), 'utf8'));
  const settings = { ...DEFAULT_GATEWAY_SETTINGS };
  const methods = createGatewayMethods({ database, clock, publicUrl: config.publicUrl, settings });

  return {
    ...addFaultInjection(methods),
    settings,

    findAccountRow: (accountId) =>
      queryRow(database, 'SELECT * FROM fake_gateway.accounts WHERE id = $1', [accountId]),

    findPaymentRow: (paymentId) =>
      queryRow(database, 'SELECT * FROM fake_gateway.payments WHERE id = $1', [paymentId]),

    async completeOnboarding(accountId) {
      const update = 'UPDATE fake_gateway.accounts SET payouts_enabled = true WHERE id = $1';
      await database.query(update, [accountId]);
    },

    /** @param {'success' | 'declined' | 'insufficient_funds'} card */
    async submitCard(paymentId, card = 'success') {
      const declineReason = DECLINE_REASONS[card];
      const expiresAt = addMilliseconds(clock.now(), settings.authorizationLifetimeMs);
      await database.query(
        `UPDATE fake_gateway.payments
         SET status = $2, decline_reason = $3, authorization_expires_at = $4
         WHERE id = $1 AND status = 'open'`,
        declineReason
          ? [paymentId, 'open', declineReason, null]
          : [paymentId, 'authorized', null, expiresAt],
      );
    },

    /** Settles every capture and refund that a `pending` fault left open. */
    async settlePending({ isSuccessful = true } = {}) {
      await database.query(
        "UPDATE fake_gateway.payments SET status = $1 WHERE status = 'capture_pending'",
        [isSuccessful ? 'captured' : 'failed'],
      );
      await database.query("UPDATE fake_gateway.refunds SET status = $1 WHERE status = 'pending'", [
        isSuccessful ? 'succeeded' : 'failed',
      ]);
    },

    /** The ledger, oldest first. */
    listPayments: () =>
      queryRows(
        database,
        `SELECT id, status, amount_cents, currency,
           (SELECT coalesce(sum(refunds.amount_cents), 0) FROM fake_gateway.refunds
            WHERE payment_id = payments.id AND refunds.status = 'succeeded') AS refunded_cents
         FROM fake_gateway.payments ORDER BY sequence_number`,
      ),

    close: () => database.end(),
  };
}

import { PaymentGatewayError } from '../../src/adapters/paymentGateway.js';
import { queryRow, queryRows } from '../../src/database/rows.js';
import { withTransaction } from '../../src/database/transactions.js';
import { addMilliseconds, DAY_MS } from '../../src/domain/time.js';

// A real processor's keys expire after about a day, and it then repeats the refund.
const IDEMPOTENCY_KEY_LIFETIME_MS = DAY_MS;

const PAYMENT_COLUMNS = `status, amount_cents, currency, authorization_expires_at, decline_reason,
  to_json(array(SELECT refunds FROM fake_gateway.refunds WHERE payment_id = payments.id)) AS refunds`;

function serializeRefund(row) {
  return {
    refundId: row.id,
    idempotencyKey: row.idempotency_key,
    amountCents: row.amount_cents,
    status: row.status,
  };
}

function listRefunds(connection, paymentId) {
  return queryRows(connection, 'SELECT * FROM fake_gateway.refunds WHERE payment_id = $1', [
    paymentId,
  ]);
}

/** The methods of the PaymentGateway interface. */
export function createGatewayMethods({ database, clock, publicUrl, settings }) {
  async function getAccountRow(accountId) {
    const account = await queryRow(database, {
      name: 'find_account',
      text: 'SELECT * FROM fake_gateway.accounts WHERE id = $1',
      values: [accountId],
    });
    if (!account) throw new PaymentGatewayError('rejected', `accountId ${accountId} is unknown`);
    return account;
  }

  function serializePayment(payment) {
    const isExpired =
      payment.status === 'authorized' && payment.authorization_expires_at <= clock.now();
    return {
      status: isExpired ? 'expired' : payment.status,
      amountCents: payment.amount_cents,
      currency: payment.currency,
      authorizationExpiresAt: payment.authorization_expires_at ?? undefined,
      declineReason: payment.decline_reason ?? undefined,
      refunds: payment.refunds.map(serializeRefund),
    };
  }

  async function getPayment({ accountId, paymentId }) {
    const payment = await queryRow(database, {
      name: 'find_payment',
      text: `SELECT ${PAYMENT_COLUMNS} FROM fake_gateway.payments WHERE id = $1 AND account_id = $2`,
      values: [paymentId, accountId],
    });
    if (!payment) throw new PaymentGatewayError('rejected', `paymentId ${paymentId} is unknown`);
    return serializePayment(payment);
  }

  async function changeStatus(reference, { from, to, acceptedStatuses }) {
    const changedPayment = await queryRow(database, {
      name: 'change_payment_status',
      text: `
        UPDATE fake_gateway.payments SET status = $3
        WHERE id = $1 AND account_id = $2 AND status = ANY($4)
          AND coalesce(authorization_expires_at > $5, true)
        RETURNING ${PAYMENT_COLUMNS}`,
      values: [reference.paymentId, reference.accountId, to, from, clock.now()],
    });
    const payment = changedPayment ? serializePayment(changedPayment) : await getPayment(reference);
    if (!acceptedStatuses.includes(payment.status)) {
      throw new PaymentGatewayError('invalid_state', `a ${payment.status} payment cannot be ${to}`);
    }
    return payment;
  }

  function createRefund({ idempotencyKey, accountId, paymentId, amountCents }, { leavePending }) {
    return withTransaction(database, async (connection) => {
      const payment = await queryRow(
        connection,
        'SELECT * FROM fake_gateway.payments WHERE id = $1 AND account_id = $2 FOR UPDATE',
        [paymentId, accountId],
      );
      if (payment?.status !== 'captured') {
        throw new PaymentGatewayError('invalid_state', `paymentId ${paymentId} is not captured`);
      }

      const refunds = await listRefunds(connection, paymentId);
      const keyCutoff = addMilliseconds(clock.now(), -IDEMPOTENCY_KEY_LIFETIME_MS);
      const earlierRefund = refunds.find(
        (refund) => refund.idempotency_key === idempotencyKey && refund.created_at > keyCutoff,
      );
      if (earlierRefund) return serializeRefund(earlierRefund);

      const refundedCents = refunds
        .filter((refund) => refund.status !== 'failed')
        .reduce((sum, refund) => sum + refund.amount_cents, 0);
      if (refundedCents + amountCents > payment.amount_cents) {
        throw new PaymentGatewayError('rejected', `amountCents ${amountCents} exceeds the balance`);
      }

      const refund = await queryRow(
        connection,
        `INSERT INTO fake_gateway.refunds (payment_id, idempotency_key, amount_cents, status, created_at)
         VALUES ($1, $2, $3, $4, $5) RETURNING *`,
        [
          paymentId,
          idempotencyKey,
          amountCents,
          leavePending ? 'pending' : 'succeeded',
          clock.now(),
        ],
      );
      return serializeRefund(refund);
    });
  }

  return {
    async createPayoutAccount({ idempotencyKey, email }) {
      const { id } = await queryRow(
        database,
        `INSERT INTO fake_gateway.accounts (idempotency_key, email) VALUES ($1, $2)
         ON CONFLICT (idempotency_key) DO UPDATE SET email = $2 RETURNING id`,
        [idempotencyKey, email],
      );
      return { accountId: id };
    },

    async createOnboardingLink({ accountId, returnUrl }) {
      await getAccountRow(accountId);
      await database.query('UPDATE fake_gateway.accounts SET return_url = $2 WHERE id = $1', [
        accountId,
        returnUrl,
      ]);
      const url = `${publicUrl}/dev/onboarding/${accountId}`;
      return { url, presentationMode: settings.presentationMode };
    },

    async getPayoutAccount({ accountId }) {
      return { payoutsEnabled: (await getAccountRow(accountId)).payouts_enabled };
    },

    async createPayment(input) {
      const { idempotencyKey, accountId, amountCents, currency, description, returnUrl } = input;
      if (!(await getAccountRow(accountId)).payouts_enabled) {
        throw new PaymentGatewayError(
          'account_restricted',
          `accountId ${accountId} has no payouts`,
        );
      }
      const { id } = await queryRow(database, {
        name: 'insert_payment',
        text: `
          INSERT INTO fake_gateway.payments
            (idempotency_key, account_id, amount_cents, currency, description, return_url)
          VALUES ($1, $2, $3, $4, $5, $6)
          ON CONFLICT (idempotency_key) DO UPDATE SET idempotency_key = $1 RETURNING id`,
        values: [idempotencyKey, accountId, amountCents, currency, description, returnUrl],
      });
      return {
        paymentId: id,
        checkoutUrl: `${settings.cardPageOrigin ?? publicUrl}/dev/card/${id}`,
        presentationMode: settings.presentationMode,
      };
    },

    getPayment,

    capturePayment: (reference, { leavePending }) =>
      changeStatus(reference, {
        from: ['authorized'],
        to: leavePending ? 'capture_pending' : 'captured',
        acceptedStatuses: ['capture_pending', 'captured'],
      }),

    cancelPayment: (reference) =>
      changeStatus(reference, {
        from: ['open', 'authorized'],
        to: 'cancelled',
        acceptedStatuses: ['cancelled', 'expired', 'failed'],
      }),

    createRefund,
  };
}

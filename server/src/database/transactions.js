import { IN_FAILED_TRANSACTION, isConnectionError } from './errors.js';

async function rollBackAndRelease(connection) {
  try {
    await connection.query('ROLLBACK');
    connection.release();
  } catch (error) {
    // Passing the error removes the broken connection from the pool.
    connection.release(error);
  }
}

/**
 * What a query function takes in place of the pool, inside a transaction.
 * @typedef {object} Transaction
 * @property {import('pg').PoolClient['query']} query
 * @property {Set<string>} lockedGuideIds The guides whose lock it holds. Empty once it has ended.
 */

/**
 * @param {(transaction: Transaction) => Promise} action
 * @param {{ isCommitSynchronous?: boolean }} [options] As in createDatabase.
 */
export async function withTransaction(database, action, { isCommitSynchronous = true } = {}) {
  const begin = isCommitSynchronous ? 'BEGIN' : 'BEGIN; SET LOCAL synchronous_commit = off';
  const connection = await database.connect();
  const transaction = { query: connection.query.bind(connection), lockedGuideIds: new Set() };
  try {
    const [, result] = await waitForPipeline([connection.query(begin), action(transaction)]);
    await connection.query('COMMIT');
    connection.release();
    return result;
  } catch (error) {
    // A ROLLBACK would wait for a second timeout. Closing the connection has the same effect.
    if (isConnectionError(error)) connection.release(error);
    else await rollBackAndRelease(connection);
    throw error;
  } finally {
    transaction.lockedGuideIds.clear();
  }
}

/**
 * Promise.all for steps of one transaction, whose statements then share a round trip. PostgreSQL
 * runs statements in the order of their calls, so a step may rely on an earlier step that is a
 * single statement.
 *
 * It rejects only once every step has settled, so that none sends a statement after the rollback,
 * and with the error that aborted the transaction.
 */
export async function waitForPipeline(steps) {
  const results = await Promise.allSettled(steps);
  const errors = results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason);
  if (errors.length > 0) {
    throw errors.find((error) => error.code !== IN_FAILED_TRANSACTION) ?? errors[0];
  }
  return results.map(({ value }) => value);
}

import { isConnectionError } from './errors.js';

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

/** @param {(transaction: Transaction) => Promise} action */
export async function withTransaction(database, action) {
  const connection = await database.connect();
  const transaction = { query: connection.query.bind(connection), lockedGuideIds: new Set() };
  try {
    await connection.query('BEGIN');
    const result = await action(transaction);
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

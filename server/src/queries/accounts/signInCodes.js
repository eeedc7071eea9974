import { queryRow } from '../../database/rows.js';

export async function replaceSignInCode(connection, { email, codeHash, expiresAt }) {
  await connection.query(
    `INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
    [email, codeHash, expiresAt],
  );
}

/** Counts the attempt before the code is compared, so that parallel guesses cannot exceed it. */
export function countCodeAttempt(connection, email) {
  return queryRow(
    connection,
    'UPDATE sign_in_codes SET attempt_count = attempt_count + 1 WHERE email = $1 RETURNING *',
    [email],
  );
}

/** Returns true if the code matched, for one caller only. */
export async function deleteSignInCode(connection, email, codeHash) {
  const { rowCount } = await connection.query(
    'DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2',
    [email, codeHash],
  );
  return rowCount === 1;
}

export async function deleteExpiredSignInCodes(connection, now) {
  await connection.query('DELETE FROM sign_in_codes WHERE expires_at <= $1', [now]);
}

async function rollBackAndRelease(connection) {
  try {
    await connection.query('ROLLBACK');
    connection.release();
  } catch (error) {
    // Passing the error removes the broken connection from the pool.
    connection.release(error);
  }
}

export async function withTransaction(database, action) {
  const connection = await database.connect();
  try {
    await connection.query('BEGIN');
    const result = await action(connection);
    await connection.query('COMMIT');
    connection.release();
    return result;
  } catch (error) {
    await rollBackAndRelease(connection);
    throw error;
  }
}

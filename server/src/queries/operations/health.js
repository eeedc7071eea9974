export async function pingDatabase(connection) {
  await connection.query('SELECT 1');
}

/** Returns the names of the tables in which any column contains one of `texts`. */
export async function listTablesContaining(server, texts) {
  const tables = await server.queryRows(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  const tableNames = [];
  for (const { tablename } of tables) {
    const content = JSON.stringify(await server.queryRows(`SELECT * FROM ${tablename}`));
    if (texts.some((text) => content.includes(text))) tableNames.push(tablename);
  }
  return tableNames;
}

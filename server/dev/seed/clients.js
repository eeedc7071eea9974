import { stat } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { queryRow } from '../../src/database/rows.js';
import { listClients, updateClient } from '../../src/services/clients/clients.js';
import { commitImport } from '../../src/services/clients/importCommits.js';
import { createImport } from '../../src/services/clients/imports.js';

const FILE_PATH = fileURLToPath(new URL('clients.csv', import.meta.url));

/** Imports earlier seasons for one guide, which gives a regular, a note and a duplicate to merge. */
export async function seedClients(context) {
  const query = "SELECT user_id FROM guide_profiles WHERE slug = 'nora-lind'";
  const user = { id: (await queryRow(context.database, query)).user_id, has_guide_profile: true };

  const draft = await createImport(context, {
    user,
    file: { path: FILE_PATH, size: (await stat(FILE_PATH)).size },
    fileName: 'earlier-seasons.csv',
    phoneRegion: 'US',
  });
  await commitImport(context, user, draft.id, { expected_ready_count: draft.rows.length });

  const [client] = (await listClients(context, user, { q: 'Hank Mercer', limit: 1 })).items;
  const note = 'Casts left-handed. No mustard. Brings his son every July.';
  await updateClient(context, { user, recordId: client.id, input: { note } });
}

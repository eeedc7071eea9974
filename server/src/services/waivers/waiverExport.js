import { assertGuide } from '../../domain/accounts/users.js';
import { generateBatches } from '../../domain/pagination.js';
import { listSignedWaivers } from '../../queries/waivers/guestForms.js';
import { serializeWaiverCsvRow } from '../../serializers/waivers/guestForms.js';

// Each row carries up to 20,000 characters of text.
const BATCH_SIZE = 200;

async function* generateRows(database, guideId, filter) {
  const batches = generateBatches(BATCH_SIZE, {
    getCursorValues: (form) => [form.sequence_number],
    listRows: (page) => listSignedWaivers(database, guideId, filter, page),
  });
  for await (const forms of batches) yield* forms.map(serializeWaiverCsvRow);
}

/** Returns `rows`, an async iterable of every signature that the guide has collected. */
export function exportWaivers({ database }, user, { package_id: packageId, slot_id: slotId }) {
  assertGuide(user);
  return {
    fileName: 'trailhand-waivers.csv',
    rows: generateRows(database, user.id, { packageId, slotId }),
  };
}

import { assertGuide } from '../../domain/accounts/users.js';
import { listSignedWaivers } from '../../queries/waivers/guestForms.js';
import { serializeWaiverCsvRow } from '../../serializers/waivers/guestForms.js';

// Each row carries up to 20,000 characters of text.
const BATCH_SIZE = 200;

async function* generateRows(database, guideId, filter) {
  let forms = [];
  do {
    const afterSequenceNumber = forms.at(-1)?.sequence_number ?? 0;
    const page = { ...filter, afterSequenceNumber, limit: BATCH_SIZE };
    forms = await listSignedWaivers(database, guideId, page);
    yield* forms.map(serializeWaiverCsvRow);
  } while (forms.length === BATCH_SIZE);
}

/** Returns `rows`, an async iterable of every signature that the guide has collected. */
export function exportWaivers({ database }, user, { package_id: packageId, slot_id: slotId }) {
  assertGuide(user);
  return {
    fileName: 'trailhand-waivers.csv',
    rows: generateRows(database, user.id, { packageId, slotId }),
  };
}

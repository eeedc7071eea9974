import { enqueueJob } from '../../../queries/operations/jobs.js';
import { hasWaitlistEntries } from '../../../queries/schedule/waitlists.js';

/**
 * Call it when the guide's seats may have gone on sale. The job runs after the commit, so it never
 * announces seats that the same transaction takes again.
 */
export async function queueWaitlistCheck(transaction, guideId) {
  if (await hasWaitlistEntries(transaction, guideId)) {
    await enqueueJob(transaction, 'notify_waitlists', {});
  }
}

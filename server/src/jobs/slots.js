import { queueMinimumDecisions } from '../services/schedule/minimums.js';
import { extendSlots } from '../services/schedule/slotExtension.js';
import { notifyWaitlists } from '../services/schedule/waitlists.js';

export const slotTasks = {
  // Each guide is extended once a day, by the first run after their local midnight. A guide who
  // was locked during that run is extended by the next one.
  extend_slots: { schedule: '5 * * * *', run: extendSlots },
  queue_minimum_decisions: { schedule: '*/5 * * * *', run: queueMinimumDecisions },
  // Freed seats also queue it at once. The schedule covers the parties that the daily limit deferred.
  notify_waitlists: { schedule: '* * * * *', run: notifyWaitlists },
};

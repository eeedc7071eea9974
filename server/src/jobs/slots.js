import { extendSlots } from '../services/schedule/slotExtension.js';

export const slotTasks = {
  // Each guide is extended once a day, by the first run after their local midnight. A guide who
  // was locked during that run is extended by the next one.
  extend_slots: { schedule: '5 * * * *', run: extendSlots },
};

import { deleteExpiredRecords } from '../services/maintenance.js';

export const accountTasks = {
  delete_expired_records: { schedule: '17 * * * *', run: deleteExpiredRecords },
};

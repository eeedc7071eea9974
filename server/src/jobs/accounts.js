import { deleteAccountPhotos } from '../services/accountDeletion.js';
import { deleteExpiredRecords } from '../services/maintenance.js';

export const accountTasks = {
  delete_account_photos: { run: deleteAccountPhotos },
  delete_expired_records: { schedule: '17 * * * *', run: deleteExpiredRecords },
};

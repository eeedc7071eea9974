import { deleteAccountPhotos } from '../services/accounts/accountDeletion.js';
import { purgeDeletedPhotos } from '../services/catalog/photoFiles.js';
import { deleteExpiredRecords } from '../services/operations/maintenance.js';

export const accountTasks = {
  delete_account_photos: { run: deleteAccountPhotos },
  delete_expired_records: { schedule: '17 * * * *', run: deleteExpiredRecords },
  purge_deleted_photos: { schedule: '23 * * * *', run: purgeDeletedPhotos },
};

import { compactContactIndexes, rebuildVocabulary } from '../services/search/search.js';

export const searchTasks = {
  compact_contact_indexes: { schedule: '* * * * *', run: compactContactIndexes },
  rebuild_search_vocabulary: { schedule: '41 3 * * *', run: rebuildVocabulary },
};

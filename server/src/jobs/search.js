import { rebuildVocabulary } from '../services/search/search.js';

export const searchTasks = {
  rebuild_search_vocabulary: { schedule: '41 3 * * *', run: rebuildVocabulary },
};

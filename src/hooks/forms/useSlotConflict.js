import { useState } from 'react';

/**
 * Holds the server's `slot_conflict` warning about the time chosen in a form. `saveUnlessWarned`
 * calls `save(ignoreConflicts)`, with true once the warning has been shown. `timeRules` go on the
 * date and time fields, and clear the warning when either changes.
 */
export function useSlotConflict() {
  const [conflict, setConflict] = useState(null);

  async function saveUnlessWarned(save) {
    try {
      await save(conflict !== null);
    } catch (error) {
      if (error.code !== 'slot_conflict') throw error;
      setConflict(error.details);
    }
  }

  return { conflict, saveUnlessWarned, timeRules: { onChange: () => setConflict(null) } };
}

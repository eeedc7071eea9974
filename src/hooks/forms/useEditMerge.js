import { compareEdits, omitFields } from '../../lib/edits';
import { usePrompt } from '../ui/usePrompt';

/**
 * Keeps a stale editor from undoing changes made elsewhere. `selectChanges(versions)` takes the
 * argument of `compareEdits`, and resolves to the fields to save, or to null when the user backs
 * out of a conflict. Render `<EditConflictSheet {...sheetProps} />`.
 */
export function useEditMerge() {
  const { askUser, sheetProps } = usePrompt();

  async function selectChanges(versions) {
    const { changes, conflictNames } = compareEdits(versions);
    if (conflictNames.length === 0) return changes;

    const keptVersion = await askUser({ conflictNames });
    if (keptVersion === null) return null;
    return keptVersion === 'edited' ? changes : omitFields(changes, conflictNames);
  }

  return { selectChanges, sheetProps };
}

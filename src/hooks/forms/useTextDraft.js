import { useState } from 'react';

/**
 * Keeps the text typed in a sheet's form, which unmounts when the sheet is dismissed. Call it
 * outside the Sheet. Each `subjectId` has its own text, and setting it causes no render.
 */
export function useTextDraft(subjectId) {
  const [textsBySubjectId] = useState(() => new Map());
  return {
    getText: () => textsBySubjectId.get(subjectId) ?? '',
    setText: (text) => textsBySubjectId.set(subjectId, text),
  };
}

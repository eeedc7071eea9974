import { useCallback, useEffect, useState } from 'react';

import { useSheetStore } from '../../stores/sheetStore';
import { useSuccessFeedback } from './useSuccessFeedback';

/**
 * Tracks which of a screen's sheets is open. `subject` is the value last given to `openSheet`; it
 * outlives the closing animation. `getSheetProps(name)` returns a Sheet's `isOpen` and `onClose`.
 */
export function useOpenSheet() {
  const confirmSuccess = useSuccessFeedback();
  const [{ openName, subject }, setState] = useState({ openName: null, subject: null });

  useEffect(() => (openName ? useSheetStore.getState().registerOpening() : undefined), [openName]);

  const openSheet = useCallback(
    (name, nextSubject = null) => setState({ openName: name, subject: nextSubject }),
    [],
  );
  const closeSheet = useCallback(() => setState((state) => ({ ...state, openName: null })), []);
  const getSheetProps = (name) => ({ isOpen: openName === name, onClose: closeSheet });

  function closeWithSuccess(title) {
    closeSheet();
    confirmSuccess(title);
  }

  return { openName, subject, openSheet, closeSheet, closeWithSuccess, getSheetProps };
}

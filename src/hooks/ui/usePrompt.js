import { useRef, useState } from 'react';

/**
 * Lets a handler await the user's answer in a sheet. `askUser(details)` opens the sheet, and
 * resolves to the value given to `onAnswer`, or to null when the sheet is dismissed.
 */
export function usePrompt() {
  const resolveRef = useRef(null);
  const [isOpen, setIsOpen] = useState(false);
  const [details, setDetails] = useState({});

  function askUser(nextDetails = {}) {
    setDetails(nextDetails);
    setIsOpen(true);
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }

  function onAnswer(answer) {
    setIsOpen(false);
    resolveRef.current(answer);
  }

  return { askUser, sheetProps: { ...details, isOpen, onAnswer, onClose: () => onAnswer(null) } };
}

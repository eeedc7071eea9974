import { createContext } from 'react';

/** True inside a Sheet, where text inputs must report their focus to the bottom sheet. */
export const SheetContext = createContext(false);

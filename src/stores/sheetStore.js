import { create } from 'zustand';

/** Counts the sheets on screen. `registerSheet()` returns the function that unregisters it. */
export const useSheetStore = create((set) => ({
  openSheetCount: 0,
  registerSheet() {
    set((state) => ({ openSheetCount: state.openSheetCount + 1 }));
    return () => set((state) => ({ openSheetCount: state.openSheetCount - 1 }));
  },
}));

import { create } from 'zustand';

export const useSheetStore = create((set) => ({
  openSheetCount: 0,
  /** Counts a sheet as on screen, and returns the function that unregisters it. */
  registerSheet() {
    set((state) => ({ openSheetCount: state.openSheetCount + 1 }));
    return () => set((state) => ({ openSheetCount: state.openSheetCount - 1 }));
  },

  /** Identifies the current opening of a sheet of `useOpenSheet`. Null while none is open. */
  openingId: null,
  /** Starts an opening, and returns the function that ends it. */
  registerOpening() {
    set({ openingId: Symbol('opening') });
    return () => set({ openingId: null });
  },
}));

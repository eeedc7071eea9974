import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Remembers that the user answered "Not now" to the card that explains the push permission. */
export const usePushPromptStore = create(
  persist(
    (set) => ({
      isDismissed: false,
      dismissPrompt: () => set({ isDismissed: true }),
    }),
    { name: 'trailhand.pushPrompt', storage: createJSONStorage(() => AsyncStorage) },
  ),
);

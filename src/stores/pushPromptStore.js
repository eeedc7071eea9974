import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Remembers that the user declined the push permission, on its card or in the system prompt. */
export const usePushPromptStore = create(
  persist(
    (set) => ({
      isDismissed: false,
      dismissPrompt: () => set({ isDismissed: true }),
    }),
    { name: 'trailhand.pushPrompt', storage: createJSONStorage(() => AsyncStorage) },
  ),
);

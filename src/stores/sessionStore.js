import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const TOKEN_STORAGE_KEY = 'trailhand.token';

const SIGNED_OUT_STATE = {
  token: null,
  user: null,
  /** 'client' or 'guide'; null until the user signs in or chooses to browse. */
  mode: null,
  /** True after a 401. `user` stays set, so that the screens under Welcome keep their state. */
  isExpired: false,
  /** True when that 401 said that the account is deleted. */
  isAccountDeleted: false,
};

/** `user` and `mode` persist in AsyncStorage. `token` persists only in the secure store. */
export const useSessionStore = create(
  persist(
    (set) => ({
      ...SIGNED_OUT_STATE,
      /** The key of the navigator: a new value discards every screen, even one with unsaved edits. */
      navigatorKey: 0,
      restartNavigator: () => set((state) => ({ navigatorKey: state.navigatorKey + 1 })),
      startSession: ({ token, user }) => set({ token, user, isExpired: false }),
      expireSession: (reason) =>
        set({ isExpired: true, isAccountDeleted: reason === 'account_deleted' }),
      endSession: () => set(SIGNED_OUT_STATE),
      setMode: (mode) => set({ mode }),
      // A response can arrive after its user has signed out.
      updateUser: (user) => set((state) => (state.user?.id === user.id ? { user } : state)),
    }),
    {
      name: 'trailhand.session',
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ user, mode }) => ({ user, mode }),
      skipHydration: true,
    },
  ),
);

export async function restoreSession(secureStore) {
  await useSessionStore.persist.rehydrate();
  const { user, startSession, endSession } = useSessionStore.getState();
  // The iOS keychain outlives an uninstall, so a token without a stored user is ignored.
  if (!user) {
    return;
  }
  const token = await secureStore.getItem(TOKEN_STORAGE_KEY);
  if (token) {
    startSession({ token, user });
  } else {
    endSession();
  }
}

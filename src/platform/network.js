import NetInfo from '@react-native-community/netinfo';

export const network = {
  /** Calls `listener(isOnline)` now and on each change. Returns the unsubscribe function. */
  subscribe: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};

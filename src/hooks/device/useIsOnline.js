import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (listener) => onlineManager.subscribe(listener);
const getIsOnline = () => onlineManager.isOnline();

export function useIsOnline() {
  return useSyncExternalStore(subscribe, getIsOnline);
}

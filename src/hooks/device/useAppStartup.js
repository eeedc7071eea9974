import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { configureApiClient } from '../../lib/api/client';
import { clearDeviceSettings } from '../../lib/format/locale';
import { restoreOfflineCopy, subscribeOfflineCopy } from '../../lib/cache/offlineCopy';
import { restoreSession, useSessionStore } from '../../stores/sessionStore';

function subscribeToAppFocus(setFocused) {
  const subscription = AppState.addEventListener('change', (appState) => {
    clearDeviceSettings();
    setFocused(appState === 'active');
  });
  return () => subscription.remove();
}

export function connectServices(services) {
  configureApiClient({
    baseUrl: services.config.apiUrl,
    getToken: () => useSessionStore.getState().token,
    onUnauthorized: (error) => useSessionStore.getState().expireSession(error.details.reason),
  });
  onlineManager.setEventListener(services.network.subscribe);
  focusManager.setEventListener(subscribeToAppFocus);
}

async function restoreStoredState(secureStore, queryClient) {
  await restoreSession(secureStore);
  const { user } = useSessionStore.getState();
  if (user) {
    await restoreOfflineCopy(queryClient, user.id);
  }
}

/** Restores the session and its offline copy, keeps that copy current, and returns `isReady`. */
export function useAppStartup(services, queryClient) {
  const [isReady, setIsReady] = useState(false);
  const userId = useSessionStore((state) => state.user?.id);

  useEffect(() => {
    connectServices(services);
    restoreStoredState(services.secureStore, queryClient)
      .catch((error) => console.warn('Restoring the stored state failed', error))
      .finally(() => setIsReady(true));
  }, [services, queryClient]);

  useEffect(() => {
    if (isReady && userId) {
      return subscribeOfflineCopy(queryClient, userId);
    }
  }, [isReady, userId, queryClient]);

  return isReady;
}

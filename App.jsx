import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';

import ErrorBoundary from './src/components/account/ErrorBoundary';
import { useAppStartup } from './src/hooks/useAppStartup';
import { createQueryClient } from './src/lib/queryClient';
import AppProviders from './src/navigation/AppProviders';
import RootNavigator from './src/navigation/RootNavigator';

export function App({ services }) {
  const [queryClient] = useState(createQueryClient);
  const [hasCrashed, setHasCrashed] = useState(false);
  const isReady = useAppStartup(services, queryClient);

  function recoverFromCrash() {
    // The cached data or the launch link may have caused the error.
    queryClient.clear();
    setHasCrashed(true);
  }

  return (
    <AppProviders services={services} queryClient={queryClient}>
      <StatusBar style="light" />
      <ErrorBoundary onReset={recoverFromCrash}>
        {isReady && <RootNavigator isInitialLinkIgnored={hasCrashed} />}
      </ErrorBoundary>
    </AppProviders>
  );
}

/** Starts the app with the device services that the entry point chose. */
export function registerApp(services) {
  preventAutoHideAsync();
  registerRootComponent(() => <App services={services} />);
}

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';

import ErrorBoundary from './src/components/ui/states/ErrorBoundary';
import { useAppStartup } from './src/hooks/device/useAppStartup';
import { createQueryClient } from './src/lib/cache/queryClient';
import AppProviders from './src/navigation/AppProviders';
import RootNavigator from './src/navigation/RootNavigator';
import { useSessionStore } from './src/stores/sessionStore';

export function App({ services, queryClient }) {
  const navigatorKey = useSessionStore((state) => state.navigatorKey);
  const isReady = useAppStartup(services, queryClient);

  function recoverFromCrash() {
    // The cached data or the launch link may have caused the error.
    queryClient.clear();
    useSessionStore.getState().restartNavigator();
  }

  return (
    <AppProviders services={services} queryClient={queryClient}>
      <StatusBar style="light" />
      <ErrorBoundary onReset={recoverFromCrash}>
        {isReady && <RootNavigator key={navigatorKey} isInitialLinkIgnored={navigatorKey > 0} />}
      </ErrorBoundary>
    </AppProviders>
  );
}

/** Starts the app with the device services that the entry point chose. */
export function registerApp(services) {
  const queryClient = createQueryClient();
  preventAutoHideAsync();
  registerRootComponent(() => <App services={services} queryClient={queryClient} />);
}

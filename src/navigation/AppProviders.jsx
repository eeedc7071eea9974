import { QueryClientProvider } from '@tanstack/react-query';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import ToastHost from '../components/ui/layout/ToastHost';
import { ServicesContext } from '../hooks/device/services';
import { i18n } from '../locales/i18n';

/** Every provider that lies outside the navigation container. */
export default function AppProviders({ services, queryClient, children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ServicesContext value={services}>
              <QueryClientProvider client={queryClient}>
                {children}
                <ToastHost />
              </QueryClientProvider>
            </ServicesContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

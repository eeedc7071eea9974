import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useMemo, useState } from 'react';

import SheetProvider from '../components/sheets/SheetProvider';
import { useServices } from '../hooks/device/services';
import { useMode } from '../hooks/queries/accounts/session';
import { getTabsRouteName } from '../lib/navigationState';
import { useSessionStore } from '../stores/sessionStore';
import { colors } from '../styles/theme';
import { createLinkingOptions } from './linking';
import { stackRoutes } from './routes';
import SessionEffects from './SessionEffects';
import { renderSignInGuard } from './SignInGuard';
import { ClientTabs, GuideTabs } from './Tabs';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accentText,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.border,
  },
};

// On iOS 26 a swipe anywhere goes back by default, which competes with the carousel and the maps.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const Stack = createNativeStackNavigator();

function getInitialRouteName() {
  const { user, mode } = useSessionStore.getState();
  if (user?.roles.length === 0) {
    return 'ChooseRole';
  }
  return mode ? getTabsRouteName(mode) : 'Welcome';
}

/** With `isInitialLinkIgnored` the app starts at home even when a link launched it. */
export default function RootNavigator({ isInitialLinkIgnored }) {
  const { apiUrl } = useServices().config;
  const mode = useMode();
  const [initialRouteName] = useState(getInitialRouteName);
  const [isReady, setIsReady] = useState(false);
  const linking = useMemo(() => createLinkingOptions({ apiUrl, mode }), [apiUrl, mode]);

  function handleReady() {
    setIsReady(true);
    hideSplashScreen();
  }

  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      linking={linking}
      initialState={isInitialLinkIgnored ? { routes: [{ name: initialRouteName }] } : undefined}
      onReady={handleReady}
    >
      <SheetProvider>
        <Stack.Navigator initialRouteName={initialRouteName} screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="ClientTabs" component={ClientTabs} />
          <Stack.Screen name="GuideTabs" component={GuideTabs} />
          {stackRoutes.map(({ name, component, options, isSignInRequired }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              options={options}
              layout={isSignInRequired ? renderSignInGuard : undefined}
            />
          ))}
        </Stack.Navigator>
      </SheetProvider>
      {isReady && <SessionEffects />}
    </NavigationContainer>
  );
}

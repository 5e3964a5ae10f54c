import { NavigationContainer } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppProviders } from './AppProviders';
import { CrashScreen } from './features/auth/screens/CrashScreen';
import { RootNavigator } from './navigation/RootNavigator';
import { useNavigationTheme } from './navigation/useNavigationTheme';
import type { Services } from './services/types';
import { createStore } from './store';
import { startStore } from './store/lifecycle';

export function App({ services }: { services: Services }): ReactElement {
  const [store] = useState(() => createStore(services));
  const navigationTheme = useNavigationTheme();

  useEffect(() => startStore(store, services), [store, services]);

  return (
    <SafeAreaProvider>
      <AppProviders services={services} store={store}>
        <StatusBar barStyle={navigationTheme.dark ? 'light-content' : 'dark-content'} />
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <NavigationContainer theme={navigationTheme}>
            <RootNavigator />
          </NavigationContainer>
        </ErrorBoundary>
      </AppProviders>
    </SafeAreaProvider>
  );
}

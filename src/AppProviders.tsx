import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { I18nProvider } from './i18n/I18nProvider';
import { ServicesContext } from './services/ServicesContext';
import type { Services } from './services/types';
import type { AppStore } from './store';

interface AppProvidersProps {
  services: Services;
  store: AppStore;
  children: ReactNode;
}

export function AppProviders({ services, store, children }: AppProvidersProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <I18nProvider>
          <GestureHandlerRootView>{children}</GestureHandlerRootView>
        </I18nProvider>
      </Provider>
    </ServicesContext>
  );
}

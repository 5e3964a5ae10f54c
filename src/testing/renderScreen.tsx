import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { View } from 'react-native';
import { api } from '../api/api';
import { applyServerEvent } from '../api/applyServerEvent';
import { AppProviders } from '../AppProviders';
import { CurrentUserContext } from '../hooks/useCurrentUser';
import { OverlayProviders } from '../navigation/OverlayProviders';
import { Stack, STACK_OPTIONS } from '../navigation/stack';
import { createStore } from '../store';
import { networkChanged } from '../store/connectionSlice';
import { sessionStarted } from '../store/sessionSlice';
import { buildUser } from './factories';
import { createFakeServices } from './fakeServices';

const DESTINATION_NAMES =
  'Tabs CodeEntry OriginSearch Listing ChefProfile FollowedChefs Order Chat RateOrder Handoff PickupPointEditor ListingEditor Report EditProfile Settings BlockedUsers DeleteAccount About Moderation ReportReview'.split(
    ' ',
  );

let currentStore;

// Cancels the cache's timers, which would keep Jest running.
afterEach(() => act(async () => currentStore?.dispatch(api.util.resetApiState())));

function BlankScreen() {
  return <View />;
}

/**
 * Renders a screen as the route "Subject", above "Tabs", with every other route blank.
 * actions are dispatched before the first render.
 */
export function renderScreen(
  Component,
  { params, user = buildUser(), services: serviceOverrides = {}, isOnline = true, actions = [] } = {},
) {
  const services = createFakeServices(serviceOverrides);
  const store = createStore(services);
  const navigationRef = createNavigationContainerRef();
  currentStore = store;
  [sessionStarted('token'), networkChanged(isOnline), ...actions].forEach(action => store.dispatch(action));

  render(
    <AppProviders services={services} store={store}>
      <NavigationContainer
        ref={navigationRef}
        initialState={{ routes: [{ name: 'Tabs' }, { name: 'Subject', params }] }}
      >
        <CurrentUserContext value={user}>
          <OverlayProviders>
            <Stack.Navigator screenOptions={STACK_OPTIONS}>
              {DESTINATION_NAMES.map(name => (
                <Stack.Screen key={name} name={name} component={BlankScreen} />
              ))}
              <Stack.Screen name="Subject" component={Component} />
            </Stack.Navigator>
          </OverlayProviders>
        </CurrentUserContext>
      </NavigationContainer>
    </AppProviders>,
  );

  return {
    services,
    store,
    getCurrentRoute: () => navigationRef.getCurrentRoute(),
    receiveEvent: event => act(async () => store.dispatch(applyServerEvent(event))),
  };
}

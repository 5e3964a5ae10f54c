import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type Action,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { api } from '../api/api';
import { outboxSlice } from '../features/chat/outboxSlice';
import { discoverCacheSlice } from '../features/discover/discoverCacheSlice';
import { discoverSearchSlice } from '../features/discover/discoverSearchSlice';
import { liveSharesSlice } from '../features/shares/liveSharesSlice';
import type { Services, Unsubscribe } from '../services/types';
import { connectionSlice } from './connectionSlice';
import { preferencesSlice } from './preferencesSlice';
import { sessionSlice } from './sessionSlice';

const reducer = combineSlices(
  api,
  connectionSlice,
  discoverCacheSlice,
  discoverSearchSlice,
  liveSharesSlice,
  outboxSlice,
  preferencesSlice,
  sessionSlice,
);

export type RootState = ReturnType<typeof reducer>;
/** Dispatching addListener returns the function that removes the listener. */
type ListenerDispatch = (action: Action<'listenerMiddleware/add'>) => Unsubscribe;
export type AppDispatch = ListenerDispatch & ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(services: Services): AppStore {
  return configureStore({
    reducer,
    // The two checks would walk the whole API cache on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false })
        .prepend(createListenerMiddleware().middleware)
        .concat(api.middleware),
  });
}

import type { AppStore, AppThunk } from '.';
import { api } from '../api/api';
import type { Services, Unsubscribe } from '../services/types';
import { networkChanged } from './connectionSlice';
import { restoreOfflineCache, restorePreferences, saveDeviceState } from './offlineCache';
import { sessionRestored } from './sessionSlice';

const SAVE_DELAY_MS = 500;

/** An unreadable token or cache gives a signed-out or an empty start, never a stuck launch screen. */
function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokenStore }) => {
    const token = await tokenStore.read().catch(() => null);
    await Promise.allSettled([dispatch(restorePreferences()), token && dispatch(restoreOfflineCache())]);
    dispatch(sessionRestored(token));
  };
}

function applyTokenChange(token: string | null): AppThunk {
  return (dispatch, _getState, { tokenStore }) => {
    if (token) {
      tokenStore.write(token);
    } else {
      tokenStore.clear();
      dispatch(api.util.resetApiState());
      dispatch(saveDeviceState());
    }
  };
}

/** Restores the store from the device, and from then on keeps the device's copy current. */
export function startStore(store: AppStore, services: Services): Unsubscribe {
  let knownSession = store.getState().session;
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  const unsubscribeStore = store.subscribe(() => {
    const previousSession = knownSession;
    knownSession = store.getState().session;
    if (!previousSession.isRestored) {
      return;
    }
    if (knownSession.token !== previousSession.token) {
      store.dispatch(applyTokenChange(knownSession.token));
    }
    saveTimer ??= setTimeout(() => {
      saveTimer = undefined;
      store.dispatch(saveDeviceState());
    }, SAVE_DELAY_MS);
  });
  const unsubscribeNetwork = services.network.subscribe(isOnline => store.dispatch(networkChanged(isOnline)));
  store.dispatch(restoreSession());

  return () => {
    clearTimeout(saveTimer);
    unsubscribeStore();
    unsubscribeNetwork();
  };
}

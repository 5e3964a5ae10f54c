import type { AppThunk, RootState } from '.';
import { api } from '../api/api';
import { outboxRestored, type OutboxMessage } from '../features/chat/outboxSlice';
import { discoverCacheChanged, type DiscoverCache } from '../features/discover/discoverCacheSlice';
import { dataSynced } from './connectionSlice';
import { preferencesChanged, type Preferences } from './preferencesSlice';

const PREFERENCES_KEY = 'preferences';
// The suffix is the format version. A release that changes the shape of a cached response increments it.
const CACHE_KEY = 'offlineCache.1';

/** An active order list holds whole orders, and so the pin and the pickup code of each open one. */
const CACHED_ENDPOINT_NAMES = [
  'getMe',
  'listOrders',
  'getDashboard',
  'listOwnListings',
  'listPickupPoints',
  'listNotifications',
];

interface QueryEntry {
  endpointName: string;
  arg: unknown;
  value: unknown;
}

interface OfflineCache {
  queries: QueryEntry[];
  discover: DiscoverCache;
  outbox?: OutboxMessage[];
  lastSyncedAt: string | null;
}

function listCachedQueries(state: RootState): QueryEntry[] {
  return Object.values(state.api.queries).flatMap(query =>
    query?.data !== undefined && CACHED_ENDPOINT_NAMES.includes(query.endpointName ?? '')
      ? [{ endpointName: query.endpointName ?? '', arg: query.originalArgs, value: query.data }]
      : [],
  );
}

// A live position or a share link never reaches the disk.
function omitShares(key: string, value: unknown): unknown {
  return key === 'shares' ? [] : value;
}

export function saveDeviceState(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { storage }) => {
    const state = getState();
    const cache: OfflineCache = {
      queries: listCachedQueries(state),
      discover: state.discoverCache,
      outbox: state.outbox,
      lastSyncedAt: state.connection.lastSyncedAt,
    };
    await Promise.all([
      storage.setItem(PREFERENCES_KEY, JSON.stringify(state.preferences)),
      state.session.token
        ? storage.setItem(CACHE_KEY, JSON.stringify(cache, omitShares))
        : storage.removeItem(CACHE_KEY),
    ]);
  };
}

export function restorePreferences(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    const preferences: Partial<Preferences> = JSON.parse((await storage.getItem(PREFERENCES_KEY)) ?? '{}');
    dispatch(preferencesChanged(preferences));
  };
}

export function restoreOfflineCache(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    const cache: OfflineCache | null = JSON.parse((await storage.getItem(CACHE_KEY)) ?? 'null');
    if (cache) {
      // The endpoints are injected, so the type of the base API knows none of them.
      dispatch(api.util.upsertQueryEntries(cache.queries as never[]));
      dispatch(discoverCacheChanged(cache.discover));
      dispatch(outboxRestored(cache.outbox ?? []));
      dispatch(dataSynced(cache.lastSyncedAt));
    }
  };
}

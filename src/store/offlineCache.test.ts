import { createStore } from '.';
import { messagesApi } from '../api/messages';
import { positionReceived } from '../features/discover/discoverSearchSlice';
import { createFakeServices } from '../testing/fakeServices';
import { mockServer } from '../testing/mockServer';
import { restoreOfflineCache, restorePreferences, saveDeviceState } from './offlineCache';
import { typedOriginChanged } from './preferencesSlice';
import { sessionEnded, sessionStarted } from './sessionSlice';

const PARK = { label: 'Founders Park', areaLabel: 'Old Town', kind: 'park', lat: 44.003, lng: -120.005 };

jest.useFakeTimers();

async function saveAfterActions(actions) {
  const services = createFakeServices();
  const store = createStore(services);
  for (const action of [sessionStarted('token'), ...actions]) {
    store.dispatch(action);
    await jest.advanceTimersByTimeAsync(0);
  }
  await store.dispatch(saveDeviceState());
  return services;
}

function readStorage(services) {
  return [...services.storage.storedValues.values()].join();
}

describe("Discover's origin on the device", () => {
  it('restores a typed origin after a cold start', async () => {
    const store = createStore(await saveAfterActions([typedOriginChanged(PARK)]));

    await store.dispatch(restorePreferences());

    expect(store.getState().preferences.typedOrigin).toEqual(PARK);
  });

  it('erases a typed origin at sign-out', async () => {
    const services = await saveAfterActions([typedOriginChanged(PARK), sessionEnded('signed_out')]);

    expect(readStorage(services)).not.toContain('Founders Park');
  });

  it("never stores the device's position", async () => {
    const services = await saveAfterActions([positionReceived({ lat: 44.004321, lng: -120 })]);

    expect(readStorage(services)).not.toContain('44.004321');
  });
});

describe('a message that is still being sent', () => {
  const draft = { orderId: 'order-1', body: 'Running late', idempotencyKey: 'key-1' };

  beforeEach(() => void mockServer.onPost('/orders/order-1/messages').reply(() => new Promise(() => {})));

  it('is offered for a retry after a cold start', async () => {
    const store = createStore(await saveAfterActions([messagesApi.endpoints.sendMessage.initiate(draft)]));

    await store.dispatch(restoreOfflineCache());

    expect(store.getState().outbox).toEqual([{ ...draft, error: { code: 'network_error' } }]);
  });

  it('is erased at sign-out', async () => {
    const services = await saveAfterActions([
      messagesApi.endpoints.sendMessage.initiate(draft),
      sessionEnded('signed_out'),
    ]);

    expect(readStorage(services)).not.toContain('Running late');
  });
});

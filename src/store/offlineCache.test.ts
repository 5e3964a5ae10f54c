import { createStore } from '.';
import { positionReceived } from '../features/discover/discoverSearchSlice';
import { createFakeServices } from '../testing/fakeServices';
import { restorePreferences, saveDeviceState } from './offlineCache';
import { typedOriginChanged } from './preferencesSlice';
import { sessionEnded, sessionStarted } from './sessionSlice';

const PARK = { label: 'Founders Park', areaLabel: 'Old Town', kind: 'park', lat: 44.003, lng: -120.005 };

async function saveAfterActions(actions) {
  const services = createFakeServices();
  const store = createStore(services);
  [sessionStarted('token'), ...actions].forEach(action => store.dispatch(action));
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

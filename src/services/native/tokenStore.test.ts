import { createAsyncStorage } from '@react-native-async-storage/async-storage/jest';
import { getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';
import { createTokenStore } from './tokenStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

function createKeychain() {
  const items = new Map();
  jest.mocked(getGenericPassword).mockImplementation(async ({ service }) => items.get(service) ?? false);
  jest.mocked(resetGenericPassword).mockImplementation(async ({ service }) => items.delete(service));
  jest.mocked(setGenericPassword).mockImplementation(async (_account, password, { service, accessible }) => {
    items.set(service, { password, accessible });
  });
  return items;
}

async function createSignedInDevice() {
  const keychain = createKeychain();
  const storage = createAsyncStorage(expect.getState().currentTestName);
  await createTokenStore(storage).write('token-1');
  return { keychain, storage };
}

it('reads the token after a restart', async () => {
  const { storage } = await createSignedInDevice();

  expect(await createTokenStore(storage).read()).toBe('token-1');
});

it('keeps the token out of backups', async () => {
  const { keychain } = await createSignedInDevice();

  expect([...keychain.values()]).toEqual([
    { password: 'token-1', accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  ]);
});

it('discards the token of an earlier installation', async () => {
  const { keychain, storage } = await createSignedInDevice();
  await storage.clear();

  const token = await createTokenStore(storage).read();

  expect(token).toBeNull();
  expect(keychain.size).toBe(0);
});

it('reads null when the system has erased the keychain item', async () => {
  const { keychain, storage } = await createSignedInDevice();
  keychain.clear();

  expect(await createTokenStore(storage).read()).toBeNull();
});

it('erases the keychain item on clear', async () => {
  const { keychain, storage } = await createSignedInDevice();

  await createTokenStore(storage).clear();

  expect(keychain.size).toBe(0);
});

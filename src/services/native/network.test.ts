import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as isOnline %s', (isConnected, expected) => {
  jest.mocked(NetInfo.addEventListener).mockImplementationOnce(listener => listener({ isConnected }));
  const listener = jest.fn();

  createNetwork().subscribe(listener);

  expect(listener.mock.calls).toEqual([[expected]]);
});

it("turns off the library's requests to a third party", () => {
  createNetwork();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { buildPage, NOW } from '../../../testing/factories';
import { listRequestBodies, mockServer } from '../../../testing/mockServer';
import { renderScreen } from '../../../testing/renderScreen';
import { buildShare, getTimeAfterNow } from '../../../testing/trackingFactories';
import { ActiveShareList } from './ActiveShareList';
import { ShareBroadcaster } from './ShareBroadcaster';

const listSentPositions = () => listRequestBodies('put', '/shares/share-1/position');
const advanceSeconds = seconds => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

async function startBroadcast(shareFields = {}, Component = ShareBroadcaster) {
  const share = buildShare({ listingName: 'Lasagne', recipientName: 'Priya', ...shareFields });
  mockServer.onGet('/shares').reply(200, buildPage([share]));
  mockServer.onAny().reply(204);
  const result = renderScreen(Component, { services: { clock: { now: () => new Date() } } });
  await waitFor(() => expect(listSentPositions()).toHaveLength(1));
  return result;
}

function changeAppState(state) {
  AppState.currentState = state;
  return act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  AppState.addEventListener.mockClear();
  AppState.currentState = 'active';
});
afterEach(() => jest.useRealTimers());

describe('ShareBroadcaster', () => {
  it('sends a position at once', async () => {
    await startBroadcast();

    expect(listSentPositions()).toEqual([{ lat: 44, lng: -120, accuracyMeters: 10 }]);
  });

  it('sends a position every 15 seconds', async () => {
    await startBroadcast();

    await advanceSeconds(31);

    expect(listSentPositions()).toHaveLength(3);
  });

  it('sends nothing after the expiry', async () => {
    await startBroadcast({ expiresAt: getTimeAfterNow(20) });

    await advanceSeconds(60);

    expect(listSentPositions()).toHaveLength(2);
  });

  it('sends nothing in the background', async () => {
    await startBroadcast();
    await changeAppState('background');

    await advanceSeconds(60);

    expect(listSentPositions()).toHaveLength(1);
  });

  it('sends a position on the return to the foreground', async () => {
    await startBroadcast();
    await changeAppState('background');

    await changeAppState('active');

    await advanceSeconds(1);
    expect(listSentPositions()).toHaveLength(2);
  });

  it('sends nothing after a revocation in ActiveShareList', async () => {
    await startBroadcast({}, () => (
      <>
        <ShareBroadcaster />
        <ActiveShareList />
      </>
    ));

    await userEvent.press(screen.getByRole('button', { name: 'Revoke the share with Priya' }));

    await advanceSeconds(60);
    expect(mockServer.history.delete.map(request => request.url)).toEqual(['/shares/share-1']);
    expect(listSentPositions()).toHaveLength(1);
  });
});

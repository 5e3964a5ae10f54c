import { screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { buildOrder, NOW } from '../../../testing/factories';
import { renderScreen } from '../../../testing/renderScreen';
import {
  buildPositionEvent,
  buildShare,
  buildSharedPosition,
  getTimeAfterNow,
} from '../../../testing/trackingFactories';
import { selectLiveEtaSec } from '../liveSharesSlice';
import { ArrivalTag } from './ArrivalTag';

const buildSharingOrder = (shareFields = {}) => buildOrder({ shares: [buildShare(shareFields)] });
const renderTag = order => renderScreen(() => <ArrivalTag order={order} />);

describe('ArrivalTag', () => {
  it.each([
    ['Here now', 'a check-in', buildOrder({ checkedInAt: NOW.toISOString() })],
    ['6 min away', 'an ETA', buildSharingOrder()],
    ['1 km away', 'a position without an ETA', buildSharingOrder({ etaSec: null })],
    ['Sharing location', 'a share without a position', buildSharingOrder({ position: null })],
    [
      'Paused',
      'a position 60 s old',
      buildSharingOrder({ position: buildSharedPosition({ recordedAt: getTimeAfterNow(-60) }) }),
    ],
    [
      'Sharing ended',
      'an expiry that the server has not reported',
      buildSharingOrder({ expiresAt: NOW.toISOString() }),
    ],
  ])('shows "%s" for %s', (expectedText, _title, order) => {
    renderTag(order);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the ETA of a newer event', async () => {
    const { receiveEvent } = renderTag(buildSharingOrder());

    await receiveEvent(buildPositionEvent({ etaSec: 120 }));

    expect(screen.getByText('2 min away')).toBeOnTheScreen();
  });

  it('ignores an event that is older than the order', async () => {
    const { receiveEvent } = renderTag(buildSharingOrder());

    await receiveEvent(buildPositionEvent({ position: buildSharedPosition({ recordedAt: getTimeAfterNow(-15) }) }));

    expect(screen.getByText('6 min away')).toBeOnTheScreen();
  });

  it('ignores a position that follows the end of the share', async () => {
    const { receiveEvent } = renderTag(buildSharingOrder());
    await receiveEvent({ type: 'share.ended', payload: { shareId: 'share-1', orderId: 'order-1' } });

    await receiveEvent(buildPositionEvent());

    expect(screen.getByText('Sharing ended')).toBeOnTheScreen();
  });

  it("renders only the event's own tag again", async () => {
    const onRender = jest.fn();
    const { receiveEvent } = renderScreen(() =>
      ['share-1', 'share-2', 'share-3'].map(id => (
        <Profiler key={id} id={id} onRender={onRender}>
          <ArrivalTag order={buildSharingOrder({ id })} />
        </Profiler>
      )),
    );
    await receiveEvent(buildPositionEvent({ shareId: 'share-1' }));
    onRender.mockClear();

    await receiveEvent(buildPositionEvent({ shareId: 'share-2' }));

    expect(onRender.mock.calls.map(([id]) => id)).toEqual(['share-2']);
  });
});

describe('selectLiveEtaSec', () => {
  it('returns the ETA of the newest event', async () => {
    const order = buildSharingOrder();
    const { receiveEvent, store } = renderTag(order);

    await receiveEvent(buildPositionEvent({ etaSec: 120 }));

    expect(selectLiveEtaSec(store.getState(), order)).toBe(120);
  });
});

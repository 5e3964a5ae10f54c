import type { LocationShare, Message, Route } from '@porchplate/contract';
import { NOW, PIN, POSITION } from './factories';

export function getTimeAfterNow(seconds: number) {
  return new Date(NOW.getTime() + seconds * 1000).toISOString();
}

export function buildSharedPosition(fields = {}) {
  return { ...POSITION, recordedAt: NOW.toISOString(), ...fields };
}

/** The customer's live share of buildOrder: six minutes away, until 5:30 PM. */
export function buildShare(fields = {}): LocationShare {
  return {
    id: 'share-1',
    orderId: 'order-1',
    sharerId: 'customer-1',
    travelMode: 'walk',
    url: 'https://api.example/live/token',
    expiresAt: getTimeAfterNow(30 * 60),
    isEnded: false,
    position: buildSharedPosition(),
    etaSec: 360,
    ...fields,
  };
}

export function buildPositionEvent(fields = {}) {
  const position = buildSharedPosition({ recordedAt: getTimeAfterNow(1) });
  return {
    type: 'share.position',
    payload: { shareId: 'share-1', orderId: 'order-1', position, etaSec: 120, ...fields },
  };
}

/** An 18-minute walk from POSITION to PIN with one turn, 500 m north of POSITION. */
export function buildRoute(fields = {}): Route {
  return {
    durationSec: 18 * 60,
    distanceMeters: 1400,
    geometry: [POSITION, { lat: 44.0045, lng: -120 }, PIN],
    maneuvers: [
      {
        type: 'depart',
        instruction: 'Walk north on Elm Street.',
        distanceMeters: 500,
        durationSec: 400,
        geometryIndex: 0,
      },
      {
        type: 'left',
        instruction: 'Turn left onto Oak Avenue.',
        distanceMeters: 900,
        durationSec: 680,
        geometryIndex: 1,
      },
      { type: 'arrive', instruction: 'You have arrived.', distanceMeters: 0, durationSec: 0, geometryIndex: 2 },
    ],
    ...fields,
  };
}

/** From the chef of buildOrder. */
export function buildMessage(fields = {}): Message {
  return {
    id: 'message-1',
    orderId: 'order-1',
    senderId: 'chef-1',
    body: 'It is in the oven',
    idempotencyKey: null,
    createdAt: NOW.toISOString(),
    ...fields,
  };
}

export function createGeolocationAt(position) {
  return {
    getCurrentPosition: jest.fn().mockResolvedValue(position),
    watchPosition: jest.fn(onPosition => {
      onPosition(position);
      return jest.fn();
    }),
  };
}

import { once } from 'node:events';
import { PING_FRAME } from '@porchplate/contract';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { publishEvent } from '../src/infrastructure/publish';
import { context, serverUrl } from './testServer';

const WAIT_OPTIONS = { timeout: 15_000, interval: 10 };

/** Opens GET /events as the user until the test ends. Rejects if the server refuses the upgrade. */
export async function openSocket(user, { baseUrl = serverUrl, path = '/events', ...socketOptions } = {}) {
  const socket = new WebSocket(baseUrl + path, {
    headers: { authorization: `Bearer ${user.token}` },
    ...socketOptions,
  });
  const events = [];
  let markerCount = 0;
  socket.on('message', frame => {
    const event = JSON.parse(frame.toString());
    if (event.type === 'marker') {
      markerCount += 1;
    } else {
      events.push(event);
    }
  });
  const closeCode = new Promise(resolve => socket.on('close', resolve));
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');

  return {
    socket,
    /** Every event received so far, oldest first. */
    events,
    /** Resolves with the close code. */
    waitForClose: () => closeCode,
    sendPing: () => socket.send(PING_FRAME),
    /** Resolves with the first event of the type, received earlier or later, whose payload satisfies isMatch. */
    waitForEvent: (type: string, isMatch = _payload => true) =>
      vi.waitUntil(() => events.find(event => event.type === type && isMatch(event.payload)), WAIT_OPTIONS),
    /** Resolves with the events, of one type if given, once everything committed before the call has arrived. */
    async listEvents(type?: string) {
      // PostgreSQL delivers in commit order, so a marker that is published now arrives last.
      const expectedMarkerCount = markerCount + 1;
      await publishEvent(context.database, [user.id], { type: 'marker' });
      await vi.waitUntil(() => markerCount >= expectedMarkerCount, WAIT_OPTIONS);
      return events.filter(event => type === undefined || event.type === type);
    },
  };
}

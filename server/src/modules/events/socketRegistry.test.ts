import { once } from 'node:events';
import { describe, expect, it, onTestFinished } from 'vitest';
import { WebSocket, WebSocketServer } from 'ws';
import { SocketRegistry } from './socketRegistry';

async function connectClient(clientOptions = {}) {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  const client = new WebSocket(`ws://127.0.0.1:${server.address().port}`, clientOptions);
  onTestFinished(() => {
    client.terminate();
    server.close();
  });
  const [[socket]] = await Promise.all([once(server, 'connection'), once(client, 'open')]);
  const registry = new SocketRegistry();
  registry.add(socket, { userId: 'user-1', sessionId: 'session-1' });
  return { registry, socket };
}

describe('the heartbeat', () => {
  it('drops a socket that left a ping unanswered', async () => {
    const { registry } = await connectClient({ autoPong: false });
    registry.pingSockets();

    registry.pingSockets();

    await expect.poll(() => registry.listSessionIds()).toEqual([]);
  });

  it('keeps a socket that answered', async () => {
    const { registry, socket } = await connectClient();
    registry.pingSockets();
    await once(socket, 'pong');

    registry.pingSockets();

    expect(socket.readyState).toBe(WebSocket.OPEN);
  });
});

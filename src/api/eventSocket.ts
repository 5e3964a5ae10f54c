import { PING_FRAME, SESSION_ENDED_CLOSE_CODE, type ServerEvent } from '@porchplate/contract';
import type { Services, Socket, Unsubscribe } from '../services/types';

const HEARTBEAT_INTERVAL_MS = 20_000;
/** The longest wait for the connection to open, and for the answer to a ping. */
const RESPONSE_TIMEOUT_MS = 10_000;
const INITIAL_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 30_000;

export interface EventSocketListeners {
  onOpen(): void;
  onEvent(event: ServerEvent): void;
  onDown(): void;
  onSessionEnded(): void;
}

/** The jitter spreads the reconnections after a server restart. */
function getBackoffMs(failureCount: number): number {
  const ceilingMs = Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** failureCount);
  return ceilingMs * (0.5 + Math.random() / 2);
}

/** Keeps a connection to GET /events open until the returned function is called. */
export function connectEventSocket(
  { config, sockets }: Services,
  token: string,
  listeners: EventSocketListeners,
): Unsubscribe {
  let currentSocket: Socket | undefined;
  let failureCount = 0;
  // One timer serves whatever is due next: a ping, a response timeout or a reconnection.
  let timer: ReturnType<typeof setTimeout>;

  function schedule(action: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(action, delayMs);
  }

  function disconnect(): void {
    const socket = currentSocket;
    currentSocket = undefined;
    clearTimeout(timer);
    socket?.close();
  }

  function reconnectLater(): void {
    disconnect();
    schedule(connect, getBackoffMs(failureCount++));
    listeners.onDown();
  }

  function sendPing(): void {
    schedule(reconnectLater, RESPONSE_TIMEOUT_MS);
    currentSocket?.send(PING_FRAME);
  }

  function connect(): void {
    const socket = sockets.open(`${config.serverUrl.replace(/^http/, 'ws')}/events`, token, {
      onOpen() {
        if (socket === currentSocket) {
          failureCount = 0;
          schedule(sendPing, HEARTBEAT_INTERVAL_MS);
          listeners.onOpen();
        }
      },
      onMessage(frame) {
        if (socket === currentSocket) {
          schedule(sendPing, HEARTBEAT_INTERVAL_MS);
          listeners.onEvent(JSON.parse(frame));
        }
      },
      onClose(code) {
        if (socket !== currentSocket) {
          return;
        }
        if (code === SESSION_ENDED_CLOSE_CODE) {
          disconnect();
          listeners.onSessionEnded();
        } else {
          reconnectLater();
        }
      },
    });
    currentSocket = socket;
    schedule(reconnectLater, RESPONSE_TIMEOUT_MS);
  }

  connect();
  return disconnect;
}

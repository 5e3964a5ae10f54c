import type { WebSocket } from '@fastify/websocket';
import { PING_FRAME, SESSION_ENDED_CLOSE_CODE, type ServerEvent } from '@porchplate/contract';
import type { Caller } from '../../context';
import type { BusMessage } from '../../infrastructure/publish';

const MAX_BUFFERED_BYTES = 1024 * 1024;
const PONG_FRAME = JSON.stringify({ type: 'pong', payload: null } satisfies ServerEvent);

interface Connection {
  socket: WebSocket;
  sessionId: string;
  isAwaitingPong: boolean;
}

// A client that stops reading is disconnected, and refetches when it returns.
function sendFrame(socket: WebSocket, frame: string): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
    socket.terminate();
  } else {
    socket.send(frame);
  }
}

/** The open sockets of this process, by user. */
export class SocketRegistry {
  private readonly connectionsByUserId = new Map<string, Set<Connection>>();

  add(socket: WebSocket, { userId, sessionId }: Caller): void {
    const connection = { socket, sessionId, isAwaitingPong: false };
    const userConnections = this.connectionsByUserId.get(userId) ?? new Set();
    this.connectionsByUserId.set(userId, userConnections.add(connection));

    socket.on('message', frame => {
      if (frame.toString() === PING_FRAME) {
        sendFrame(socket, PONG_FRAME);
      }
    });
    socket.on('pong', () => {
      connection.isAwaitingPong = false;
    });
    socket.on('close', () => {
      userConnections.delete(connection);
      if (userConnections.size === 0) {
        this.connectionsByUserId.delete(userId);
      }
    });
  }

  dispatch(message: BusMessage): void {
    const connections = message.userIds.flatMap(userId => [...(this.connectionsByUserId.get(userId) ?? [])]);
    for (const { socket, sessionId } of connections) {
      if ('event' in message) {
        sendFrame(socket, JSON.stringify(message.event));
      } else if (message.endedSessionId === null || message.endedSessionId === sessionId) {
        socket.close(SESSION_ENDED_CLOSE_CODE);
      }
    }
  }

  broadcast(event: ServerEvent): void {
    this.dispatch({ userIds: [...this.connectionsByUserId.keys()], event });
  }

  /** Drops each socket that left the previous ping unanswered, and pings the others. */
  pingSockets(): void {
    for (const connection of this.listConnections()) {
      if (connection.isAwaitingPong) {
        connection.socket.terminate();
      } else {
        connection.isAwaitingPong = true;
        connection.socket.ping();
      }
    }
  }

  listSessionIds(): string[] {
    return this.listConnections().map(connection => connection.sessionId);
  }

  closeSessions(sessionIds: Set<string>): void {
    for (const { socket, sessionId } of this.listConnections()) {
      if (sessionIds.has(sessionId)) {
        socket.close(SESSION_ENDED_CLOSE_CODE);
      }
    }
  }

  private listConnections(): Connection[] {
    return [...this.connectionsByUserId.values()].flatMap(connections => [...connections]);
  }
}

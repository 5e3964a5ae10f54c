import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import { describeError } from './errorLog';
import { EVENT_CHANNEL, type BusMessage } from './publish';

const RECONNECT_DELAY_MS = 500;
const PROBE_INTERVAL_MS = 15_000;
const TIMEOUT_MS = 5_000;

interface Subscriber {
  onMessage(message: BusMessage): void;
  /** Messages that were published while the connection was down are lost. */
  onReconnect(): void;
}

async function openConnection(databaseUrl: string, subscriber: Subscriber): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    application_name: 'porchplate-events',
    connectionTimeoutMillis: TIMEOUT_MS,
    query_timeout: TIMEOUT_MS,
  });
  // An "error" event without a listener ends the process. waitForDisconnect handles the "end" event that follows.
  client.on('error', () => {});
  client.on('notification', ({ payload }) => subscriber.onMessage(JSON.parse(payload!)));
  try {
    await client.connect();
    await client.query(`listen ${EVENT_CHANNEL}`);
    return client;
  } catch (error) {
    await client.end();
    throw error;
  }
}

/** Resolves when the connection has ended, has failed a probe query, or stopSignal is aborted. */
async function waitForDisconnect(client: pg.Client, stopSignal: AbortSignal): Promise<void> {
  const ended = new AbortController();
  client.once('end', () => ended.abort());
  const signal = AbortSignal.any([stopSignal, ended.signal]);
  try {
    while (true) {
      await setTimeout(PROBE_INTERVAL_MS, null, { signal });
      await client.query('select');
    }
  } catch {
    await client.end();
  }
}

/** Holds one LISTEN connection, and reopens it until stop is called. Rejects if the first connection fails. */
export async function subscribeToMessages(
  databaseUrl: string,
  logger: Logger,
  subscriber: Subscriber,
): Promise<{ stop(): Promise<void> }> {
  const stopController = new AbortController();
  const { signal } = stopController;

  async function maintainConnection(firstClient: pg.Client): Promise<void> {
    await waitForDisconnect(firstClient, signal);
    while (!signal.aborted) {
      try {
        const client = await openConnection(databaseUrl, subscriber);
        logger.warn('LISTEN connection reopened');
        subscriber.onReconnect();
        await waitForDisconnect(client, signal);
      } catch (error) {
        logger.warn({ errorCode: describeError(error).errorCode }, 'LISTEN connection failed');
        await setTimeout(RECONNECT_DELAY_MS);
      }
    }
  }

  const stopped = maintainConnection(await openConnection(databaseUrl, subscriber));
  return {
    stop() {
      stopController.abort();
      return stopped;
    },
  };
}

import Fastify, { type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type pg from 'pg';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Database } from '../infrastructure/database';
import { getRoutePattern } from './requestLog';

async function countJobs(database: Database): Promise<{ pendingCount: number; failedCount: number }> {
  const { rows } = await sql<{ pendingCount: number; failedCount: number }>`
    select
      count(*) filter (where attempts < max_attempts)::integer as pending_count,
      count(*) filter (where attempts >= max_attempts)::integer as failed_count
    from graphile_worker.jobs
  `.execute(database);
  return rows[0]!;
}

/** Measures app, which must not have started, and returns a separate server with GET /metrics alone. */
export function createMetricsServer(app: FastifyInstance, pool: pg.Pool): FastifyInstance {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to answer a request.',
    labelNames: ['method', 'route', 'status_code'],
    buckets: [0.0025, 0.01, 0.025, 0.1, 0.25, 1, 2.5, 10],
    registers,
  });
  app.addHook('onResponse', (request, reply, done) => {
    const labels = { method: request.method, route: getRoutePattern(request), status_code: reply.statusCode };
    requestDuration.observe(labels, reply.elapsedTime / 1000);
    done();
  });

  const openSockets = new Gauge({ name: 'porchplate_open_sockets', help: 'Open WebSockets.', registers });
  const waitingQueries = new Gauge({
    name: 'porchplate_waiting_queries',
    help: 'Queries that wait for a pooled database connection.',
    registers,
  });
  const jobs = new Gauge({ name: 'porchplate_jobs', help: 'Jobs of all processes.', labelNames: ['state'], registers });

  return Fastify().get('/metrics', async (_request, reply) => {
    openSockets.set(app.websocketServer.clients.size);
    waitingQueries.set(pool.waitingCount);
    // The other metrics matter most while the database is down.
    const { pendingCount, failedCount } = await countJobs(app.context.database).catch(() => ({
      pendingCount: NaN,
      failedCount: NaN,
    }));
    jobs.set({ state: 'pending' }, pendingCount);
    jobs.set({ state: 'failed' }, failedCount);
    return reply.type(registry.contentType).send(await registry.metrics());
  });
}

import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { withPreparedStatements } from './preparedStatements';
import type { Tables } from './tables';

const CONNECTION_TIMEOUT_MS = 5_000;
const STATEMENT_TIMEOUT_MS = 10_000;

/** The connection pool, or a transaction on it. */
export type Database = Kysely<Tables>;

// SQLSTATE classes 08 (connection), 53 (resources) and 57 (shutdown, statement timeout), a database that is missing or
// closed to connections, a stale prepared statement, a serialization failure, a deadlock,
// and the socket errors of Node.js.
const TRANSIENT_ERROR_CODE =
  /^(08...|0A000|3D000|53...|55000|57...|40001|40P01|ECONN\w+|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)$/;
// pg raises these without a code.
const TRANSIENT_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .+ is not queryable)/;

/** Whether the same request can succeed later. */
export function isTransientDatabaseError(error: NodeJS.ErrnoException): boolean {
  return TRANSIENT_ERROR_CODE.test(error.code ?? '') || TRANSIENT_ERROR_MESSAGE.test(error.message);
}

export function createPool(databaseUrl: string, logger: Logger, options: pg.PoolConfig = {}): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    keepAlive: true,
    ...options,
  });
  // An "error" event without a listener ends the process. The pool emits it for idle clients, a client while in use.
  const logConnectionError = (error: Error): void => logger.warn({ reason: error.message }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: withPreparedStatements(pool) }),
    plugins: [new CamelCasePlugin()],
  });
}

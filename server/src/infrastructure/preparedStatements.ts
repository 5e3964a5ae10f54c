import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

// Each connection keeps its plans for life, so rare statements, such as an insert of many rows, are not prepared.
const MAX_STATEMENT_COUNT = 400;
const MAX_PARAMETER_COUNT = 40;

/** PostgreSQL refuses a prepared "select *" with this SQLSTATE after a migration has added a column. */
const STALE_STATEMENT_CODE = '0A000';

/** Names each statement, so that a connection parses and plans it once. Planning takes most of a short query's time. */
export function withPreparedStatements(pool: pg.Pool): PostgresPool {
  const nameByText = new Map<string, string>();
  let lastNameIndex = 0;

  function getStatementName(text: string, parameterCount: number): string | undefined {
    if (!nameByText.has(text) && nameByText.size < MAX_STATEMENT_COUNT && parameterCount <= MAX_PARAMETER_COUNT) {
      nameByText.set(text, `statement_${++lastNameIndex}`);
    }
    return nameByText.get(text);
  }

  async function runQuery(client: pg.PoolClient, text: string, values: unknown[]): Promise<pg.QueryResult> {
    try {
      return await client.query({
        text,
        values,
        name: values.length > 0 ? getStatementName(text, values.length) : undefined,
      });
    } catch (error) {
      if ((error as pg.DatabaseError).code === STALE_STATEMENT_CODE) {
        nameByText.clear();
      }
      throw error;
    }
  }

  return {
    async connect() {
      const client = await pool.connect();
      // The cast leaves out the overload for cursors, which the server does not use.
      return {
        query: (text: string, values: unknown[]) => runQuery(client, text, values),
        release: (isBroken?: boolean) => client.release(isBroken),
      } as unknown as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}

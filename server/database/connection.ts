import { Client, DatabaseError, Pool, type QueryConfig, type QueryResultRow } from 'pg';

const CONNECTION_TIMEOUT_MS = 4_000;
const QUERY_TIMEOUT_MS = 5_000;
const DELETE_BATCH_SIZE = 5_000;

/** SQLSTATE classes that mean a defect in the statement: data, constraint and syntax errors. */
const STATEMENT_ERROR_CODE = /^(22|23|42)/;

export class DatabaseUnavailableError extends Error {
  override name = 'DatabaseUnavailableError';
}

export type Database = ReturnType<typeof openDatabase>;

/** pg also rejects the affected queries, but an 'error' event without a listener ends the process. */
function ignoreConnectionError() {}

/** Opens a single connection without a query timeout, for migrations and reports. */
export async function connectClient(databaseUrl: string): Promise<Client> {
  try {
    const client = new Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    client.on('error', ignoreConnectionError);
    await client.connect();
    return client;
  } catch (error) {
    // Node reports a host with several addresses as an AggregateError with an empty message.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`Cannot connect to PostgreSQL at DATABASE_URL: ${message || code}`);
  }
}

/** Opens the connection pool that serves requests. It reconnects on demand after an outage. */
export function openDatabase(databaseUrl: string) {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // PostgreSQL cancels first, so a statement reported as failed does not commit later. The
    // client-side timeout covers a connection that has stopped responding.
    statement_timeout: QUERY_TIMEOUT_MS - 1_000,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  pool.on('error', ignoreConnectionError);

  async function runQuery<Row extends QueryResultRow>(query: QueryConfig) {
    try {
      return await pool.query<Row>(query);
    } catch (error) {
      if (error instanceof DatabaseError && STATEMENT_ERROR_CODE.test(error.code ?? ''))
        throw error;
      throw new DatabaseUnavailableError('The database is unavailable', { cause: error });
    }
  }

  /** Deletes in short statements that skip the rows another instance is deleting. */
  async function deleteInBatches(tableName: string, conditionSql: string, values: unknown[]) {
    const text = `
      DELETE FROM ${tableName} WHERE ctid = ANY (ARRAY(
        SELECT ctid FROM ${tableName} WHERE ${conditionSql}
        LIMIT ${DELETE_BATCH_SIZE} FOR UPDATE SKIP LOCKED
      ))`;
    let deletedCount;
    do {
      deletedCount = (await runQuery({ text, values })).rowCount;
    } while (deletedCount === DELETE_BATCH_SIZE);
  }

  return { runQuery, deleteInBatches, close: () => pool.end() };
}

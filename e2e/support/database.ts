import { userInfo } from 'node:os';
import { Client, defaults, escapeIdentifier, type QueryResultRow } from 'pg';
import { buildDatabaseUrl, DATABASE_NAME } from './environment';

// pg defaults to the USER variable, which can be unset. The server's libpq asks the system.
defaults.user = userInfo().username;

async function runQuery<Row extends QueryResultRow>(
  databaseName: string,
  sql: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client(buildDatabaseUrl(databaseName));
  await client.connect();
  try {
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Every test of a run shares this database, so filter by business or member id. */
export function queryDatabase<Row extends QueryResultRow>(
  sql: string,
  values?: unknown[],
): Promise<Row[]> {
  return runQuery(DATABASE_NAME, sql, values);
}

/** Returns every row of every table as XML, with binary columns in base64. */
export async function dumpDatabase(): Promise<string> {
  const [{ xml }] = await queryDatabase<{ xml: string }>(
    "SELECT schema_to_xml('public', false, false, '') AS xml",
  );
  return xml;
}

export async function dropDatabase(): Promise<void> {
  await runQuery(
    'postgres',
    `DROP DATABASE IF EXISTS ${escapeIdentifier(DATABASE_NAME)} WITH (FORCE)`,
  );
}

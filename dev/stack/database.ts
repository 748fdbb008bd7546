import { Client, escapeIdentifier } from 'pg';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs one statement on its own connection and returns its rows. */
export async function queryDatabase<Row extends object = Record<string, unknown>>(
  databaseUrl: string,
  sql: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const client = new Client(databaseUrl);
  await client.connect().catch((error: Error) => {
    const { host } = new URL(databaseUrl);
    throw new Error(`Cannot use PostgreSQL at ${host} (${error.message}): check DATABASE_URL.`);
  });
  try {
    return (await client.query<Row>(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

function getDatabaseName(databaseUrl: string): string {
  return new URL(databaseUrl).pathname.slice(1);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  const name = getDatabaseName(databaseUrl);
  const rows = await queryDatabase(maintenanceUrl, 'SELECT FROM pg_database WHERE datname = $1', [
    name,
  ]);
  if (rows.length === 0) {
    await queryDatabase(maintenanceUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await queryDatabase(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `DROP DATABASE IF EXISTS ${escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`,
  );
}

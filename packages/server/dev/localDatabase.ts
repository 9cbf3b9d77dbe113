// Locates the developer's PostgreSQL server, and creates and drops databases.
import { existsSync, readdirSync } from 'node:fs';
import { userInfo } from 'node:os';

import pg from 'pg';

import { loadSettings, type Settings } from '../src/config/settings';
import { ENV_FILE_PATH, MIGRATIONS_DIRECTORY } from '../src/paths';
import { CONNECTION_TIMEOUT_MS } from '../src/services/database/pool';

/** Debian asks for a password over TCP, but accepts the OS user's socket. */
const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';

/** The comment on each database that createDatabaseIfMissing has created. */
const DEVELOPMENT_COMMENT = 'Wavetrail development database';

/** Fills in a missing user and host as psql does; pg relies on $USER and TCP. */
function completeDatabaseUrl(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  const { searchParams } = url;
  if (!url.username && !searchParams.has('user')) {
    searchParams.set('user', process.env.PGUSER ?? userInfo().username);
  }
  const hasHost = url.host || searchParams.has('host') || process.env.PGHOST;
  if (!hasHost && existsSync(DEBIAN_SOCKET_DIRECTORY)) {
    searchParams.set('host', DEBIAN_SOCKET_DIRECTORY);
  }
  return url.href;
}

export function loadDevelopmentSettings(): Settings {
  const settings = loadSettings([ENV_FILE_PATH, `${ENV_FILE_PATH}.example`]);
  return {
    ...settings,
    databaseUrl: completeDatabaseUrl(settings.databaseUrl),
  };
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function queryDatabase(
  databaseUrl: string,
  sql: string,
  parameters?: string[]
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return await client.query(sql, parameters);
  } finally {
    await client.end();
  }
}

function queryMaintenanceDatabase(
  databaseUrl: string,
  sql: string,
  parameters?: string[]
): Promise<pg.QueryResult> {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  return queryDatabase(maintenanceUrl, sql, parameters);
}

/** Returns whether this call, or an earlier one, has created the database. */
export async function createDatabaseIfMissing(
  databaseUrl: string
): Promise<boolean> {
  const name = getDatabaseName(databaseUrl);
  const { rows } = await queryMaintenanceDatabase(
    databaseUrl,
    `SELECT shobj_description(oid, 'pg_database') AS comment
     FROM pg_database WHERE datname = $1`,
    [name]
  );
  if (rows.length > 0) {
    return rows[0].comment === DEVELOPMENT_COMMENT;
  }
  const identifier = pg.escapeIdentifier(name);
  await queryMaintenanceDatabase(databaseUrl, `CREATE DATABASE ${identifier}`);
  await queryMaintenanceDatabase(
    databaseUrl,
    `COMMENT ON DATABASE ${identifier} IS '${DEVELOPMENT_COMMENT}'`
  );
  return true;
}

/** True if the database has tables, and lacks a migration of this version. */
export async function hasOutdatedSchema(databaseUrl: string): Promise<boolean> {
  const { rows: tables } = await queryDatabase(
    databaseUrl,
    `SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'`
  );
  if (!tables.some(({ name }) => name === 'migrations')) {
    return tables.length > 0;
  }
  const { rows } = await queryDatabase(databaseUrl, 'SELECT FROM migrations');
  const fileNames = readdirSync(MIGRATIONS_DIRECTORY);
  return rows.length < fileNames.filter(name => name.endsWith('.sql')).length;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await queryMaintenanceDatabase(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`
  );
}

const DEFAULT_DATABASE_URL = 'postgresql:///seamline_dev';

// `URL` rejects libpq addresses that have a user and no host.
const DATABASE_URL_PATTERN = /^([^:]+:\/\/[^/?]*)\/?([^?]*)(.*)$/;

export function getConfiguredDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export function getDatabaseName(databaseUrl: string): string {
  return databaseUrl.replace(DATABASE_URL_PATTERN, '$2');
}

/** Returns the address of the database `name` on the server of `databaseUrl`. */
export function replaceDatabaseName(databaseUrl: string, name: string): string {
  return databaseUrl.replace(DATABASE_URL_PATTERN, `$1/${name}$3`);
}

/** Returns the address with which Celery uses the database as its broker. */
export function buildBrokerUrl(databaseUrl: string): string {
  return databaseUrl.replace(/^[^:]+/, 'sqla+postgresql+psycopg');
}

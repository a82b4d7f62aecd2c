export const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/sameway_dev';

export const getDatabaseUrl = (): string => process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

/** The URL of another database on the same server. */
export const replaceDatabaseName = (databaseUrl: string, databaseName: string): string =>
  databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, (_match, origin: string) => `${origin}/${databaseName}`);

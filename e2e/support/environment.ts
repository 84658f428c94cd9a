import path from 'node:path';
import { readPort } from '../../dev/ports';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

/** The server's time zone. The browser uses it too, so that both agree on today's date. */
export const TIME_ZONE = 'Europe/Rome';

export const HOST = '127.0.0.1';
export const API_PORT = readPort('E2E_API_PORT', 8100);
export const PREVIEW_PORT = readPort('E2E_PREVIEW_PORT', 5273);
export const API_URL = `http://${HOST}:${API_PORT}`;
export const PREVIEW_URL = `http://${HOST}:${PREVIEW_PORT}`;

// The directory and the database are named after the ports, so concurrent runs share nothing.
export const BUILD_DIRECTORY = path.resolve(
  REPOSITORY_ROOT,
  process.env.E2E_BUILD_DIRECTORY ?? `build/e2e-${PREVIEW_PORT}`,
);
export const DATABASE_NAME = `iscrivo_e2e_${API_PORT}`;

/** Returns the URL of `databaseName` on the PostgreSQL server of DATABASE_URL. */
export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL || 'postgresql://localhost');
  url.pathname = `/${databaseName}`;
  return url.href;
}

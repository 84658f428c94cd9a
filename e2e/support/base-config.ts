import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';
import { findChromium } from '../../dev/chromium';
import {
  buildApiCommand,
  buildViteCommand,
  buildViteEnvironment,
  PREPARE_DATABASE_COMMAND,
  SERVER_ENVIRONMENT,
} from '../../dev/commands';
import {
  API_PORT,
  API_URL,
  BUILD_DIRECTORY,
  buildDatabaseUrl,
  DATABASE_NAME,
  HOST,
  PREVIEW_PORT,
  PREVIEW_URL,
  REPOSITORY_ROOT,
  TIME_ZONE,
} from './environment';

const outDirOption = `--outDir "${path.join(BUILD_DIRECTORY, 'preview')}"`;

/** Runs a phone-sized Chromium against the built preview, and the server on an empty database. */
export const baseConfig: PlaywrightTestConfig = {
  outputDir: path.join(BUILD_DIRECTORY, 'results'),
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Text recognition takes seconds for each photo on a busy machine.
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      name: 'API',
      command: [
        'npx tsx e2e/support/drop-database.ts',
        PREPARE_DATABASE_COMMAND,
        buildApiCommand(HOST, API_PORT),
      ].join(' && '),
      cwd: REPOSITORY_ROOT,
      env: { ...SERVER_ENVIRONMENT, DATABASE_URL: buildDatabaseUrl(DATABASE_NAME) },
      url: `${API_URL}/health`,
      timeout: 180_000,
    },
    {
      name: 'Preview',
      command: [
        buildViteCommand(`build ${outDirOption}`),
        buildViteCommand(`preview ${outDirOption} --host ${HOST} --port ${PREVIEW_PORT}`),
      ].join(' && '),
      cwd: REPOSITORY_ROOT,
      env: buildViteEnvironment(API_URL),
      url: PREVIEW_URL,
      timeout: 180_000,
    },
  ],
};

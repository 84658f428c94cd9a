import { defineConfig } from '@playwright/test';
import { baseConfig } from '../support/base-config';

export default defineConfig(baseConfig, {
  timeout: 300_000,
  projects: [
    { name: 'en', use: { locale: 'en-GB' } },
    { name: 'it', use: { locale: 'it-IT' } },
  ],
});

/** Shell commands that `npm run dev` and the e2e harness run from the repository root. */

export const SERVER_ENVIRONMENT = { DJANGO_SETTINGS_MODULE: 'dev.settings' };

export const PYTHON_COMMAND = 'poetry -C server run python';

export const PREPARE_DATABASE_COMMAND = `${PYTHON_COMMAND} -m dev.prepare_database`;

export function buildApiCommand(host: string, port: number): string {
  // The access log would contain search terms.
  return `poetry -C server run uvicorn config.asgi:application --host ${host} --port ${port} --no-access-log --log-level warning`;
}

export function buildViteCommand(viteArguments: string): string {
  return `npx vite ${viteArguments} --config dev/preview/vite.config.ts --logLevel warn`;
}

export function buildViteEnvironment(apiUrl: string): Record<string, string> {
  // Vite warns about a `.ts` config in a CommonJS package, which React Native's template is.
  return { VITE_API_URL: apiUrl, VITE_CONFIG_NATIVE_IGNORE_WARNING: 'true' };
}

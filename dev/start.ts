import { spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import concurrently from 'concurrently';
import which from 'which';
import {
  buildApiCommand,
  buildViteCommand,
  buildViteEnvironment,
  PREPARE_DATABASE_COMMAND,
  PYTHON_COMMAND,
  SERVER_ENVIRONMENT,
} from './commands';
import { isPortInUse, readPort } from './ports';

interface Ports {
  api: number;
  metro: number;
  preview: number;
}

const POLL_INTERVAL_MS = 200;

async function requireFreePort(variableName: string, defaultPort: number): Promise<number> {
  const port = readPort(variableName, defaultPort);
  if (await isPortInUse(port)) {
    throw new Error(
      `Port ${port} is in use. Stop its process, or set ${variableName} to another port.`,
    );
  }
  return port;
}

function requireServerPackages(): void {
  if (which.sync('poetry', { nothrow: true }) === null) {
    throw new Error('Poetry is not on PATH. Install it, then run: poetry -C server install');
  }
  const importCommand = `${PYTHON_COMMAND} -c "import corsheaders, django, psycopg, uvicorn"`;
  if (spawnSync(importCommand, { shell: true }).status !== 0) {
    throw new Error("The server's packages are not installed. Run: poetry -C server install");
  }
}

/** Returns the line that states the demo register's sign-in code. */
function prepareDatabase(): string {
  const { status, stdout, stderr } = spawnSync(`${PREPARE_DATABASE_COMMAND} --demo`, {
    shell: true,
    encoding: 'utf8',
    env: { ...process.env, ...SERVER_ENVIRONMENT },
  });
  if (status !== 0) {
    throw new Error(stderr.trim());
  }
  return stdout.trim();
}

/** Resolves after Ctrl-C. When one server fails, stops the others and rejects. */
async function runServers(ports: Ports): Promise<void> {
  const commands = [
    // The API listens on every interface, so that a phone on the same network can reach it.
    { name: 'api', command: buildApiCommand('0.0.0.0', ports.api), env: SERVER_ENVIRONMENT },
    { name: 'metro', command: `npx react-native start --port ${ports.metro} --no-interactive` },
    {
      name: 'preview',
      command: buildViteCommand(`--port ${ports.preview}`),
      env: buildViteEnvironment(`http://localhost:${ports.api}`),
    },
  ];
  try {
    await concurrently(commands, { killOthersOn: ['failure'], prefixColors: 'auto' }).result;
  } catch {
    throw new Error('A server exited, so the others were stopped. Its output is above.');
  }
}

async function waitForPort(port: number): Promise<void> {
  while (!(await isPortInUse(port))) {
    // An unreferenced timer lets the process exit when a server fails to start.
    await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

function listNetworkAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap(addresses => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

async function printAddressesWhenReady(ports: Ports, signInCodeLine: string): Promise<void> {
  await Promise.all(Object.values(ports).map(waitForPort));
  const lines = [
    'Iscrivo is running. Ctrl-C stops it.',
    '',
    `  Preview           http://localhost:${ports.preview}`,
    `  Metro             http://localhost:${ports.metro}`,
    `  API               http://localhost:${ports.api}`,
    ...listNetworkAddresses().map(address => `  API from a phone  http://${address}:${ports.api}`),
    '',
    signInCodeLine,
  ];
  console.log(`\n${lines.join('\n')}\n`);
}

async function main(): Promise<void> {
  const ports = {
    api: await requireFreePort('API_PORT', 8000),
    metro: await requireFreePort('RCT_METRO_PORT', 8081),
    preview: await requireFreePort('PREVIEW_PORT', 5173),
  };
  requireServerPackages();
  const signInCodeLine = prepareDatabase();
  await Promise.all([runServers(ports), printAddressesWhenReady(ports, signInCodeLine)]);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

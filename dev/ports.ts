import { once } from 'node:events';
import { connect } from 'node:net';

export function readPort(variableName: string, defaultPort: number): number {
  const value = process.env[variableName];
  const port = value ? Number(value) : defaultPort;
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(`${variableName} is "${value}"; expected an integer from 1 to 65535.`);
  }
  return port;
}

export async function isPortInUse(port: number): Promise<boolean> {
  const socket = connect(port, 'localhost');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

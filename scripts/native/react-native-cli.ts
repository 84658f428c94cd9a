import { spawnSync } from 'node:child_process';

/** Returns the command's standard output. A failure throws with everything that it printed. */
export function runReactNativeCli(args: string[]): string {
  const { status, stdout, stderr } = spawnSync('npx', ['react-native', ...args], {
    encoding: 'utf8',
  });
  if (status !== 0) {
    throw new Error(`react-native ${args.join(' ')} exited with ${status}.\n${stdout}${stderr}`);
  }
  return stdout;
}

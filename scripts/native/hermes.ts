import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';

const COMPILER_DIRECTORIES: Partial<Record<string, string>> = {
  'darwin-arm64': 'osx-bin',
  'darwin-x64': 'osx-bin',
  'linux-x64': 'linux64-bin',
};

/** Returns the bytecode's size in bytes, or null when hermesc has no build for this computer. */
export function compileBytecode(bundlePath: string): number | null {
  const compilerDirectory = COMPILER_DIRECTORIES[`${process.platform}-${process.arch}`];
  if (compilerDirectory === undefined) {
    return null;
  }
  const compilerPath = `node_modules/hermes-compiler/hermesc/${compilerDirectory}/hermesc`;
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(compilerPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
  return statSync(bytecodePath).size;
}

import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Platform } from './platforms';
import { runReactNativeCli } from './react-native-cli';

const DEVELOPMENT_DIRECTORIES = ['dev', 'e2e', 'test'];

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

interface BundleOptions {
  platform: Platform;
  entryFile: string;
  isDebug: boolean;
  bundlePath: string;
}

/** Bundles with the flags of the native builds, and returns the path of every bundled module. */
export function createBundle({
  platform,
  entryFile,
  isDebug,
  bundlePath,
}: BundleOptions): string[] {
  const sourceMapPath = `${bundlePath}.map`;
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entryFile}`,
    `--dev=${isDebug}`,
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const sourceMap: IndexSourceMap = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sourceMap.sections.flatMap(section => section.map.sources);
}

export function findDevelopmentModules(modulePaths: string[]): string[] {
  return modulePaths
    .map(modulePath => path.relative('.', modulePath))
    .filter(relativePath => DEVELOPMENT_DIRECTORIES.includes(relativePath.split(path.sep)[0]));
}

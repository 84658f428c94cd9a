import { existsSync } from 'node:fs';
import path from 'node:path';
import type { Platform } from './platforms';

/** The part of `react-native config` that Gradle and CocoaPods link from. */
export interface AutolinkingConfig {
  dependencies: Partial<Record<string, { platforms: Record<Platform, object | null> }>>;
}

/** Lists the installed packages that have sources for `platform` but are not linked into it. */
export function findUnlinkedPackages(
  packageNames: string[],
  config: AutolinkingConfig,
  platform: Platform,
): string[] {
  return packageNames
    .filter(name => existsSync(path.join('node_modules', name, platform)))
    .filter(name => !config.dependencies[name]?.platforms[platform]);
}

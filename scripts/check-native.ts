/** Runs the steps of a native build that need neither the Android SDK nor Xcode. */
import { mkdirSync, rmSync } from 'node:fs';
import { dependencies } from '../package.json';
import { type AutolinkingConfig, findUnlinkedPackages } from './native/autolinking';
import { createBundle, findDevelopmentModules } from './native/bundle';
import { compileBytecode } from './native/hermes';
import { type Platform, PLATFORMS } from './native/platforms';
import { runReactNativeCli } from './native/react-native-cli';

const OUTPUT_DIRECTORY = 'build/native';

function checkAutolinking(platform: Platform): void {
  const config: AutolinkingConfig = JSON.parse(
    runReactNativeCli(['config', `--platform=${platform}`]),
  );
  const unlinkedPackages = findUnlinkedPackages(Object.keys(dependencies), config, platform);
  if (unlinkedPackages.length > 0) {
    throw new Error(`Autolinking for ${platform} omits ${unlinkedPackages.join(', ')}.`);
  }
  console.log(`${platform}: ${Object.keys(config.dependencies).length} packages autolinked`);
}

function checkCodegen(platform: Platform): void {
  runReactNativeCli([
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${OUTPUT_DIRECTORY}/codegen`,
  ]);
  console.log(`${platform}: codegen succeeded`);
}

function checkReleaseBundle(platform: Platform): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/release.${platform}.bundle`;
  const modulePaths = createBundle({ platform, entryFile: 'index.js', isDebug: false, bundlePath });
  const developmentModules = findDevelopmentModules(modulePaths);
  if (developmentModules.length > 0) {
    throw new Error(`The ${platform} release bundle contains ${developmentModules.join(', ')}.`);
  }
  console.log(`${platform}: release bundle has ${modulePaths.length} modules`);

  const byteCount = compileBytecode(bundlePath);
  if (byteCount === null) {
    console.warn(`${platform}: hermesc skipped on ${process.platform}-${process.arch}`);
  } else {
    console.log(`${platform}: Hermes bytecode is ${(byteCount / 1e6).toFixed(2)} MB`);
  }
}

function checkDebugBundle(platform: Platform): void {
  const modulePaths = createBundle({
    platform,
    entryFile: 'dev/index.ts',
    isDebug: true,
    bundlePath: `${OUTPUT_DIRECTORY}/debug.${platform}.bundle`,
  });
  console.log(`${platform}: debug bundle has ${modulePaths.length} modules`);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of PLATFORMS) {
  checkAutolinking(platform);
  checkCodegen(platform);
  checkReleaseBundle(platform);
  checkDebugBundle(platform);
}

import { existsSync } from 'node:fs';
import { name as appName } from '../../app.json';
import { dependencies } from '../../package.json';
import { findCaptures, readText } from './project-files';

const MAIN_DIRECTORY = 'android/app/src/main';

const manifest = readText(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const mainActivity = readText(`${MAIN_DIRECTORY}/java/it/iscrivo/app/MainActivity.kt`);

function findPermissions(xml) {
  return findCaptures(xml, /<uses-permission\s+android:name="([^"]+)"/g);
}

it('declares only the permissions that the app uses', () => {
  const permissions = findCaptures(manifest, /"android\.permission\.(\w+)" \/>/g);

  expect(permissions).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

it("keeps or removes each permission in a dependency's manifest", () => {
  const libraryPermissions = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .map(readText)
    .flatMap(findPermissions);

  expect(libraryPermissions).not.toHaveLength(0);
  expect(findPermissions(manifest)).toEqual(expect.arrayContaining(libraryPermissions));
});

it('opts out of backups', () => {
  expect(manifest).toContain('android:allowBackup="false"');
});

it('excludes every storage domain from device transfers', () => {
  const [rulesName] = findCaptures(manifest, /dataExtractionRules="@xml\/(\w+)"/g);
  const rules = readText(`${MAIN_DIRECTORY}/res/xml/${rulesName}.xml`);
  const [transferRules] = findCaptures(rules, /<device-transfer>(.*)<\/device-transfer>/gs);

  const domains = findCaptures(transferRules, /<exclude domain="(\w+)" path="\."/g);

  expect(domains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
});

it("leaves cleartext traffic to React Native's placeholder, which is false in release", () => {
  expect(manifest).toMatch(/android:usesCleartextTraffic="\$\{usesCleartextTraffic\}"/);
});

it('hides the window from the app switcher', () => {
  expect(mainActivity).toContain('addFlags(WindowManager.LayoutParams.FLAG_SECURE)');
});

it('starts the component that the entry points register', () => {
  expect(mainActivity).toContain(`getMainComponentName(): String = "${appName}"`);
});

it('signs only the debug build type with the debug key', () => {
  const buildScript = readText('android/app/build.gradle');

  expect(findCaptures(buildScript, /(\w+) \{[^{}]*signingConfigs\.debug/g)).toEqual(['debug']);
});

import { readdirSync } from 'node:fs';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { findCaptures, readText } from './project-files';

const infoPlist = readText('ios/Iscrivo/Info.plist');
const project = readText('ios/Iscrivo.xcodeproj/project.pbxproj');
const fontFiles = readdirSync('assets/fonts').filter(fileName => fileName.endsWith('.ttf'));

function getDistinctSettingValues(settingName) {
  return [...new Set(findCaptures(project, new RegExp(`${settingName} = (.+);`, 'g')))];
}

it('registers every font', () => {
  expect(findCaptures(infoPlist, /<string>(.+\.ttf)</g)).toEqual(fontFiles);
});

it.each([...fontFiles, 'InfoPlist.strings', 'PrivacyInfo.xcprivacy'])(
  'copies %s into the app bundle',
  fileName => {
    expect(project).toContain(`/* ${fileName} in Resources */,`);
  },
);

it.each(['en', 'it'])('has every permission text in the language %s', language => {
  const strings = readText(`ios/Iscrivo/${language}.lproj/InfoPlist.strings`);

  expect(findCaptures(strings, /^"(\w+)" = ".+";$/gm)).toEqual(
    findCaptures(infoPlist, /<key>(\w+UsageDescription)</g),
  );
});

it('keeps App Transport Security on', () => {
  expect(infoPlist).toMatch(/<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
});

it('excludes the state directory from backups', () => {
  expect(readText('ios/Iscrivo/AppDelegate.swift')).toContain('isExcludedFromBackup = true');
});

it('starts the component that the entry points register', () => {
  expect(readText('ios/Iscrivo/SceneDelegate.swift')).toContain(`withModuleName: "${appName}"`);
});

it('has the deployment target of the Podfile', () => {
  const podfileTargets = findCaptures(readText('ios/Podfile'), /^platform :ios, '(.+)'/gm);

  expect(getDistinctSettingValues('IPHONEOS_DEPLOYMENT_TARGET')).toEqual(podfileTargets);
});

it('has the version of package.json', () => {
  expect(getDistinctSettingValues('MARKETING_VERSION')).toEqual([version]);
});

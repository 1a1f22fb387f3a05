// Checks the values that android/ and ios/ must share with the app and its libraries.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { LINKING } from '../../navigation/linking';
import packageLock from '../../package-lock.json';
import { LANGUAGES } from '../../shared/contract/common';
import { DARK_PALETTE, LIGHT_PALETTE } from '../../theme/palette';
import { FONT_FAMILIES } from '../../theme/typography';

const ANDROID_DIRECTORY = 'android/app/src/main';
const IOS_DIRECTORY = 'ios/Nesibe';
const FONT_FILES = Object.values(FONT_FAMILIES)
  .map(family => `${family}.ttf`)
  .sort();
const PERMISSION_NAME = /<uses-permission[^>]*"android\.permission\.(\w+)"/g;

function readText(filePath) {
  return readFileSync(filePath, 'utf8');
}

function listMatches(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]).sort();
}

const manifest = readText(`${ANDROID_DIRECTORY}/AndroidManifest.xml`);
const infoPlist = readText(`${IOS_DIRECTORY}/Info.plist`);

test('the manifest keeps or removes each permission that an npm package declares', () => {
  const libraryPermissions = Object.keys(packageLock.packages)
    .map(directory => `./${directory}/android/src/main/AndroidManifest.xml`)
    .filter(filePath => existsSync(filePath))
    .flatMap(filePath => listMatches(readText(filePath), PERMISSION_NAME));

  expect(libraryPermissions).not.toEqual([]);
  expect(listMatches(manifest, PERMISSION_NAME)).toEqual(
    expect.arrayContaining(libraryPermissions),
  );
});

test('cached pickup codes are excluded from backups', () => {
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:dataExtractionRules=');
  expect(infoPlist).toMatch(/RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
});

test('both projects register the link scheme', () => {
  const scheme = LINKING.prefixes[0].replace('://', '');

  expect(listMatches(manifest, /android:scheme="(\w+)"/g)).toEqual([scheme]);
  expect(listMatches(infoPlist, /URLSchemes<\/key>\s*<array>\s*<string>(\w+)</g)).toEqual([scheme]);
});

test.each(LANGUAGES)('every iOS permission has a text in %s', language => {
  const strings = readText(`${IOS_DIRECTORY}/${language}.lproj/InfoPlist.strings`);

  expect(listMatches(strings, /^"(\w+)" = ".+";$/gm)).toEqual(
    listMatches(infoPlist, /<key>(\w+UsageDescription)</g),
  );
});

test('iOS bundles and registers every font', () => {
  const project = readText('ios/Nesibe.xcodeproj/project.pbxproj');

  expect(listMatches(project, /(\S+\.ttf) in Resources \*\/,/g)).toEqual(FONT_FILES);
  expect(listMatches(infoPlist, /<string>(.+\.ttf)</g)).toEqual(FONT_FILES);
});

test('Android bundles a current copy of every font', () => {
  const directory = `${ANDROID_DIRECTORY}/assets/fonts`;
  const currentFiles = readdirSync(directory).filter(file =>
    readFileSync(`${directory}/${file}`).equals(readFileSync(`assets/fonts/${file}`)),
  );

  expect(currentFiles.sort()).toEqual(FONT_FILES);
});

test.each([
  { scheme: 'light', palette: LIGHT_PALETTE, valuesDirectory: 'values', colorIndex: 0 },
  { scheme: 'dark', palette: DARK_PALETTE, valuesDirectory: 'values-night', colorIndex: 1 },
])('the $scheme splash screen has the page color', ({ palette, valuesDirectory, colorIndex }) => {
  const { colors } = JSON.parse(
    readText(`${IOS_DIRECTORY}/Colors.xcassets/BootSplashBackground.colorset/Contents.json`),
  );
  const { red, green, blue } = colors[colorIndex].color.components;

  expect(`#${red}${green}${blue}`.replaceAll('0x', '')).toBe(palette.background);
  expect(readText(`${ANDROID_DIRECTORY}/res/${valuesDirectory}/colors.xml`)).toContain(
    `"app_background">${palette.background}<`,
  );
});

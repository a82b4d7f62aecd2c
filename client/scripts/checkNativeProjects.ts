import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig, IOSConfig, type InfoPlist } from 'expo/config-plugins';
import { CLIENT_DIRECTORY, RELEASE_VARIABLES, runExpo } from './runExpo';

const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'config', 'package.json', 'src/theme/colors.json'];

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'VIBRATE',
];
/** Gradle merges these in from library manifests unless the app's manifest removes them. */
const EXPECTED_REMOVED_PERMISSIONS = ['CAMERA', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'];
const EXPECTED_USAGE_DESCRIPTION_KEYS = [
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const checkAndroidProject = async (sourceDirectory: string): Promise<void> => {
  const { Manifest } = AndroidConfig;
  const document = await Manifest.readAndroidManifestAsync(path.join(sourceDirectory, 'AndroidManifest.xml'));
  const getPermissionNames = (mergeRule: string | undefined): string[] =>
    (document.manifest['uses-permission'] ?? [])
      .filter(({ $ }) => $['tools:node'] === mergeRule)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();

  assert.deepEqual(getPermissionNames(undefined), EXPECTED_ANDROID_PERMISSIONS);
  for (const name of EXPECTED_REMOVED_PERMISSIONS) {
    assert.ok(getPermissionNames('remove').includes(name), `AndroidManifest.xml does not remove ${name}`);
  }
  assert.equal(
    Manifest.getMainApplicationMetaDataValue(document, 'com.google.android.geo.API_KEY'),
    RELEASE_VARIABLES.GOOGLE_MAPS_ANDROID_API_KEY,
  );
  assert.equal(Manifest.getMainApplicationOrThrow(document).$['android:allowBackup'], 'false');
  assert.deepEqual(AndroidConfig.Scheme.getSchemesFromManifest(document), ['sameway']);
  for (const resource of ['raw/offer_chime.wav', 'drawable-xxhdpi/notification_icon.png']) {
    assert.ok(existsSync(path.join(sourceDirectory, 'res', resource)), `Android project has no ${resource}`);
  }
};

const readPlist = (filePath: string): InfoPlist => ({
  ...(plist.parse(readFileSync(filePath, 'utf8')) as InfoPlist),
});

const checkIosProject = (sourceDirectory: string): void => {
  const infoPlist = readPlist(path.join(sourceDirectory, 'Info.plist'));
  const usageDescriptionKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

  assert.deepEqual(usageDescriptionKeys.sort(), EXPECTED_USAGE_DESCRIPTION_KEYS);
  for (const key of usageDescriptionKeys) assert.match(JSON.stringify(infoPlist[key]), /^"Sameway uses /);
  assert.deepEqual(infoPlist.UIBackgroundModes, ['location']);
  assert.ok(infoPlist.UIApplicationSceneManifest, 'Info.plist has no UIApplicationSceneManifest');
  assert.deepEqual(IOSConfig.Scheme.getSchemesFromPlist(infoPlist), ['sameway', 'app.sameway.mobile']);
  assert.deepEqual(readPlist(path.join(sourceDirectory, 'Sameway.entitlements')), {});
  assert.ok(existsSync(path.join(sourceDirectory, 'offer_chime.wav')), 'iOS project has no offer_chime.wav');
};

/** Prebuild edits package.json and overwrites ios/ and android/, so it runs on a copy in `projectDirectory`. */
export const checkNativeProjects = async (projectDirectory: string): Promise<void> => {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(CLIENT_DIRECTORY, input), path.join(projectDirectory, input), { recursive: true });
  }
  runExpo(projectDirectory, ['prebuild', '--no-install']);
  await checkAndroidProject(path.join(projectDirectory, 'android/app/src/main'));
  checkIosProject(path.join(projectDirectory, 'ios/Sameway'));
  console.log('AndroidManifest.xml, Info.plist and entitlements are as expected');
};

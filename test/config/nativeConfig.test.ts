import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ML_KIT_PACKAGE = '@react-native-ml-kit/text-recognition';
const VISION_PACKAGE = 'expo-text-extractor';
const RELEASE_PERMISSIONS = ['ACCESS_NETWORK_STATE', 'CAMERA', 'WRITE_EXTERNAL_STORAGE'];

function runJsonCommand(scriptName: string, parameters: string[], appVariant?: string) {
  const output = execFileSync(
    process.execPath,
    [require.resolve(scriptName), ...parameters, '--json'],
    {
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', APP_VARIANT: appVariant },
    },
  );
  return JSON.parse(output);
}

/** The native files that `expo prebuild` would write. */
function resolveNativeConfig(appVariant?: string) {
  const config = runJsonCommand('expo/bin/cli', ['config', '--type', 'introspect'], appVariant);
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;
  return {
    application: manifest.application[0].$,
    permissions: manifest['uses-permission'].map((element) => element.$),
    infoPlist: ios.infoPlist,
  };
}

/** Maps each linked Expo module and React Native library to its directory. */
function resolveLinkedPackages(platform: 'android' | 'ios') {
  const runAutolinking = (command: string) =>
    runJsonCommand('expo/bin/autolinking', [command, '--platform', platform]);
  const packages = {
    ...runAutolinking('search'),
    ...runAutolinking('react-native-config').dependencies,
  };
  return new Map(Object.entries(packages).map(([name, entry]) => [name, entry.path ?? entry.root]));
}

const releaseConfig = resolveNativeConfig();
const linkedPackages = {
  android: resolveLinkedPackages('android'),
  ios: resolveLinkedPackages('ios'),
};

function readLibraryPermissions(packageDirectory: string) {
  const manifestPath = path.join(packageDirectory, 'android/src/main/AndroidManifest.xml');
  const xml = existsSync(manifestPath) ? readFileSync(manifestPath, 'utf8') : '';
  return [...xml.matchAll(/<uses-permission[^>]*android:name="(.+?)"/g)].map((match) => match[1]);
}

/** Merges the app's manifest with those of the linked packages, as Gradle does. */
function listMergedPermissions({ permissions }) {
  const names = new Set([...linkedPackages.android.values()].flatMap(readLibraryPermissions));
  for (const permission of permissions) {
    if (permission['tools:node'] === 'remove') names.delete(permission['android:name']);
    else names.add(permission['android:name']);
  }
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

describe('Android', () => {
  test('the default build has only the documented permissions', () => {
    expect(listMergedPermissions(releaseConfig)).toEqual(RELEASE_PERMISSIONS);
  });

  test.each(['INTERNET', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'])(
    'the default build removes %s, whichever dependency declares it',
    (name) => {
      expect(releaseConfig.permissions).toContainEqual({
        'android:name': `android.permission.${name}`,
        'tools:node': 'remove',
      });
    },
  );

  test('the development build adds only INTERNET', () => {
    expect(listMergedPermissions(resolveNativeConfig('development'))).toEqual(
      [...RELEASE_PERMISSIONS, 'INTERNET'].sort(),
    );
  });

  test('requests external storage only up to Android 9', () => {
    expect(releaseConfig.permissions).toContainEqual(
      expect.objectContaining({
        'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
        'android:maxSdkVersion': '28',
      }),
    );
  });

  test('takes part in the system backup, as the About screen says', () => {
    expect(releaseConfig.application['android:allowBackup']).toBe('true');
  });

  test('declares the rules of the system backup', () => {
    expect(releaseConfig.application).toMatchObject({
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });
});

describe('iOS', () => {
  test('explains its use of the camera and photos in its own words', () => {
    expect(releaseConfig.infoPlist).toMatchObject({
      NSCameraUsageDescription: expect.stringMatching(/^Chalkleaf uses the camera to /),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Chalkleaf opens the photos /),
    });
  });

  test('has no microphone entry', () => {
    expect(releaseConfig.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
  });
});

test.each([
  ['android', ML_KIT_PACKAGE],
  ['ios', VISION_PACKAGE],
])('%s links %s as its only text recogniser', (platform, expectedPackage) => {
  expect(
    [ML_KIT_PACKAGE, VISION_PACKAGE].filter((name) => linkedPackages[platform].has(name)),
  ).toEqual([expectedPackage]);
});

import type { ExpoConfig } from 'expo/config';

import READABLE_MIME_TYPES from './lib/reader/mimeTypes.json';
import { version } from './package.json';

const BRAND_COLOR = '#2B5BDB';
const APPLICATION_ID = 'app.chalkleaf.teacher';
const CAMERA_PERMISSION_TEXT =
  'Chalkleaf uses the camera to scan printed text and to take pictures for your papers. They stay on this device.';

const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

/** Libraries and Expo's template declare these, but no feature of the app needs them. */
const UNUSED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'WAKE_LOCK',
];

/** ML Kit sends usage metrics if it can. A development build needs the network to reach Metro. */
const blockedPermissions = isDevelopmentBuild
  ? UNUSED_PERMISSIONS
  : [...UNUSED_PERMISSIONS, 'INTERNET'];

const config: ExpoConfig = {
  name: 'Chalkleaf',
  slug: 'chalkleaf',
  scheme: 'chalkleaf',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: {
    package: APPLICATION_ID,
    blockedPermissions: blockedPermissions.map((name) => `android.permission.${name}`),
    // The About screen and docs/privacy.md describe the system backup.
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // "Open with". Chat and mail apps often label an attachment as application/octet-stream.
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: [...Object.values(READABLE_MIME_TYPES).flat(), 'application/octet-stream'].map(
          (mimeType) => ({ scheme: 'content', mimeType }),
        ),
      },
    ],
  },
  plugins: [
    './plugins/withBackupRules',
    './plugins/withLegacyStoragePermission',
    ['expo-dev-client', { addGeneratedScheme: isDevelopmentBuild }],
    ['expo-router', { sitemap: false }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION_TEXT,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION_TEXT,
        photosPermission:
          'Chalkleaf opens the photos that you choose, to scan their text or add them to your papers.',
        microphonePermission: false,
      },
    ],
    'expo-font',
    'expo-localization',
    'expo-sqlite',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: BRAND_COLOR },
    ],
  ],
};

export default config;

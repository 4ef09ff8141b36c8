import type { ExpoConfig } from 'expo/config';

import READABLE_MIME_TYPES from './lib/reader/mimeTypes.json';

const BRAND_COLOR = '#2B5BDB';
const APPLICATION_ID = 'app.chalkleaf.teacher';
const CAMERA_PERMISSION_TEXT =
  'Chalkleaf uses the camera to scan printed text and to take pictures for your papers. They stay on this device.';

const config: ExpoConfig = {
  name: 'Chalkleaf',
  slug: 'chalkleaf',
  scheme: 'chalkleaf',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: {
    package: APPLICATION_ID,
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

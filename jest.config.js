const expoPreset = require('jest-expo/jest-preset');

/** Dependencies that ship only ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify',
  '@exodus/bytes',
  'modern-tar',
  'nanoid',
];

const sharedConfig = {
  roots: ['<rootDir>/test'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: {
    ...expoPreset.transform,
    '\\.woff2$': 'jest-expo/src/preset/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/(react-native-mathjax-svg/mathjax|react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
};

function defineNodeProject(displayName, directories) {
  return {
    ...sharedConfig,
    displayName,
    testMatch: directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.ts`),
  };
}

const nativeConfig = {
  ...sharedConfig,
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup.js'],
};

/** Runs the production entry with the platform's own files and `Platform.OS`. */
function defineEntryProject(platform) {
  return {
    ...nativeConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: require(`jest-expo/${platform}/jest-preset`).transform,
    testMatch: ['<rootDir>/test/entry/*.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupEntry.ts'],
  };
}

module.exports = {
  // A first run transpiles React Native inside the first test of each worker.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    defineNodeProject('lib', ['lib', 'dev', 'durability', 'config']),
    defineNodeProject('corpus', ['corpus']),
    defineNodeProject('interop', ['interop']),
    {
      ...nativeConfig,
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/test/{acceptance,components,hooks,services}/**/*.test.{ts,tsx}'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setupApp.ts'],
    },
    defineEntryProject('android'),
    defineEntryProject('ios'),
  ],
};

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** A directory may import only from those after it. */
const LAYERS = [
  'app',
  'components/panels',
  'components/domain',
  'components/dom',
  'components/ui',
  'hooks',
  'services',
  'lib',
  'constants',
];
const ENTRY_FILES = ['index.ts', 'registerApp.tsx'];
const TOOLING_DIRECTORIES = ['dev', 'test', 'bench'];
const PRODUCT_FILES = [...ENTRY_FILES, ...LAYERS.map((layer) => `${layer}/**/*.{ts,tsx}`)];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  {
    target: LAYERS.filter((layer) => layer !== 'services'),
    from: 'services',
    message: 'Reach the device through useServices.',
  },
  { target: [...LAYERS, ...ENTRY_FILES], from: TOOLING_DIRECTORIES },
];

const HERMES_MESSAGE = 'Hermes does not support this.';
const ITERATOR_HELPERS =
  '/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/';

const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...[
      'Buffer',
      'WebAssembly',
      'Iterator',
      'Blob',
      'TextDecoder',
      'DOMParser',
      'document',
      'window',
    ].map((name) => ({ name, message: HERMES_MESSAGE })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { object: 'Intl', property: 'Segmenter' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Array', property: 'fromAsync' },
      { property: 'toSorted' },
    ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: `MemberExpression[property.name=${ITERATOR_HELPERS}][object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object']`,
      message: 'Hermes has no iterator helpers. Spread the iterator into an array.',
    },
    {
      selector: 'Literal[regex.pattern=/[(][?]<[a-zA-Z]/]',
      message: 'Hermes omits named groups from the results of matchAll. Use numbered groups.',
    },
  ],
};

module.exports = defineConfig([
  { ignores: ['**/build', 'android', 'ios', '**/.expo'] },
  expoConfig,
  {
    settings: { 'import/internal-regex': '^@/', 'import/ignore': ['node_modules'] },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: PRODUCT_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-console': 'error',
      'no-eval': 'error',
      'no-new-func': 'error',
    },
  },
  { files: PRODUCT_FILES, ignores: ['components/dom/**'], rules: hermesRules },
  {
    files: ['lib/**/*.ts', 'constants/**/*.ts'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex:
                '^(react(?!-native-mathjax-svg/mathjax/)|@react-native|expo|@expo|@shopify/|prosemirror-view$|zustand$|node:)',
              allowTypeImports: true,
              message: 'lib/ must load in both plain Node and Hermes.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.js', 'test/**/*.{ts,tsx}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);

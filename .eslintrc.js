const DEV_IMPORTS = {
  group: ['**/dev/**', 'react-native-web'],
  message: 'App source must not import development tooling.',
};

const NATIVE_ONLY_IMPORTS = {
  group: [
    '@bam.tech/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@sayem314/*',
    'react-native-background-fetch',
    'react-native-bootsplash',
    'react-native-config',
    'react-native-document-scanner-plugin',
    'react-native-fs',
    'react-native-geolocation-service',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-maps',
    'react-native-nitro-*',
    'react-native-permissions',
    'react-native-share',
    'react-native-vision-camera',
    '**/platform/native/**',
  ],
  message: 'Only src/services/platform/native may import a native-only library.',
};

const PACKAGE_INDEX_IMPORTS = [
  '@fortawesome/free-solid-svg-icons',
  'date-fns',
  'date-fns/locale',
].map(name => ({
  name,
  message: 'Import the single module: Metro bundles all that an index exports.',
}));

/** Returns the rules that forbid imports from the given layers or packages, and from dev/. */
function restrictImports(...group) {
  const patterns = [DEV_IMPORTS, NATIVE_ONLY_IMPORTS];
  if (group.length > 0) {
    patterns.push({
      group,
      message: 'Imports point one way: screens, then components and store, services, domain.',
    });
  }
  return { 'no-restricted-imports': ['error', { paths: PACKAGE_INDEX_IMPORTS, patterns }] };
}

const SCREEN_LAYER = ['**/screens/**'];
const UI_LAYERS = [...SCREEN_LAYER, '**/routes/**', '**/components/**', '**/store/**'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'server/', 'src/services/api/schema.d.ts'],
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
    // Theme colours are known only at render time, so they are passed as inline styles.
    'react-native/no-inline-styles': 'off',
  },
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser', rules: { 'no-undef': 'off' } },
    {
      files: ['src/**'],
      rules: {
        ...restrictImports(),
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        '@typescript-eslint/no-explicit-any': 'error',
        'no-console': 'error',
        'no-restricted-globals': ['error', 'document', 'localStorage', 'window'],
        'no-restricted-syntax': [
          'error',
          {
            selector: "Literal[value='web'], Property[key.name='web']",
            message: 'App source must not test for the web platform.',
          },
        ],
      },
    },
    { files: ['src/components/**', 'src/store/**'], rules: restrictImports(...SCREEN_LAYER) },
    { files: ['src/services/**'], rules: restrictImports(...UI_LAYERS) },
    {
      files: ['src/services/platform/native/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { paths: PACKAGE_INDEX_IMPORTS, patterns: [DEV_IMPORTS] },
        ],
      },
    },
    {
      files: ['src/domain/**'],
      // The generated API schema holds types only.
      rules: restrictImports(
        ...UI_LAYERS,
        '**/services/database/**',
        '**/services/media/**',
        '**/services/platform/**',
        '**/services/sync/**',
        'axios',
        'react',
        'react-native',
      ),
    },
    { files: ['bench/**', 'dev/**', 'e2e/**'], env: { browser: true, node: true } },
  ],
};

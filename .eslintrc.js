/** Layers of src/, lowest first. A layer imports only itself and lower layers. */
const LAYERS = [
  ['domain'],
  ['data', 'localization'],
  ['services', 'styles'],
  ['audio'],
  ['native', 'stores', 'widgets'],
  ['runtime'],
  ['hooks'],
  ['components'],
  ['screens'],
  ['navigation'],
];

/** Libraries without a browser or Jest build. Only src/native/ imports them. */
const NATIVE_LIBRARIES = [
  '@notifee/react-native',
  '@react-native-community/netinfo',
  'expo-document-picker',
  'expo-image-manipulator',
  'expo-keep-awake',
  'react-native-audio-api',
  'react-native-fs',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-mmkv',
  'react-native-share',
];

const MISSING_IN_HERMES = 'Hermes does not implement this API.';
const NO_RECORDING = 'The app never records audio or requests the microphone.';

function restrictImports({ higherLayers = [], isNative, isDomain }) {
  const patterns = [
    {
      group: ['**/dev/**', '**/server/**', '**/scripts/**', '**/testing/**'],
      message: 'src/ must build with development and server code deleted.',
    },
    ...higherLayers.map(layer => ({
      group: [`../**/${layer}/**`],
      message: `src/${layer}/ is a higher layer; see LAYERS in .eslintrc.js.`,
    })),
  ];
  if (isDomain) {
    patterns.push({
      group: ['react', 'react-native', 'react-native-*'],
      message: 'src/domain/ holds pure rules: no React and no I/O.',
    });
  }
  const paths = isNative
    ? [
        {
          name: 'react-native-audio-api',
          importNames: ['AudioRecorder', 'RecordingNotificationManager'],
          message: NO_RECORDING,
        },
      ]
    : NATIVE_LIBRARIES.map(name => ({
        name,
        message: 'Import native libraries through an adapter in src/native/.',
      }));
  return { 'no-restricted-imports': ['error', { paths, patterns }] };
}

const TEST_FILES = ['*.test.ts', '*.test.tsx', '**/testing/**'];

const layerOverrides = LAYERS.flatMap((directories, layerIndex) =>
  directories.map(directory => ({
    files: [`src/${directory}/**`],
    excludedFiles: TEST_FILES,
    rules: restrictImports({
      higherLayers: LAYERS.slice(layerIndex + 1).flat(),
      isNative: directory === 'native',
      isDomain: directory === 'domain',
    }),
  })),
);

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/android', '/ios', '/assets', '/build', '/test-results'],
  rules: {
    curly: 'error',
    'react/react-in-jsx-scope': 'off',
    '@typescript-eslint/no-explicit-any': 'error',
    '@typescript-eslint/no-non-null-assertion': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: [...TEST_FILES, 'e2e/**', 'screenshots/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    { files: TEST_FILES, env: { jest: true } },
    {
      files: ['src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        ...restrictImports({}),
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          { name: 'structuredClone', message: MISSING_IN_HERMES },
          { name: 'crypto', message: MISSING_IN_HERMES },
          ...['document', 'window', 'localStorage', 'navigator'].map(name => ({
            name,
            message: 'Browser APIs belong in dev/.',
          })),
        ],
        'no-restricted-properties': [
          'error',
          { property: 'toSorted', message: MISSING_IN_HERMES },
          ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'Locale'].map(
            property => ({
              object: 'Intl',
              property,
              message: MISSING_IN_HERMES,
            }),
          ),
          { property: 'requestRecordingPermissions', message: NO_RECORDING },
          { property: 'checkRecordingPermissions', message: NO_RECORDING },
          { property: 'createRecorderAdapter', message: NO_RECORDING },
        ],
        'no-restricted-syntax': [
          'error',
          { selector: 'Literal[regex.flags=/v/]', message: MISSING_IN_HERMES },
          {
            selector: 'JSXAttribute[name.name="aria-live"]',
            message: 'iOS has no live regions; call useAnnouncement.',
          },
        ],
      },
    },
    ...layerOverrides,
  ],
};

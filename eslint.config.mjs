// Lint rules for every workspace, including the import boundaries.
import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', '**/test/**', '**/e2e/**'];

const DEVELOPMENT_IMPORTS = {
  regex: '(^|/)(dev|test|e2e|bench)/',
  message: 'src/ must not import development or test code.',
};

const DEVICE_ONLY_IMPORTS = {
  group: [
    '**/platform/native/*',
    '@dr.pogodin/react-native-fs',
    '@op-engineering/op-sqlite',
    '@react-native-community/datetimepicker',
    '@react-native-community/geolocation',
    '@react-native-community/netinfo',
    '@react-native-documents/picker',
    'react-native-audio-api',
    'react-native-ble-manager',
    'react-native-device-info',
    'react-native-html-to-pdf',
    'react-native-keychain',
    'react-native-maps',
    'react-native-mmkv',
    'react-native-permissions',
    'react-native-share',
  ],
  message: 'Only src/platform/native/ may import a device-only library.',
};

const REACT_IMPORTS = {
  regex: '^react(-native)?$',
  message: 'This layer must not import React.',
};

/** The directories of packages/mobile/src. None imports from an earlier row. */
const LAYERS = [
  ['screens', 'navigation'],
  ['components'],
  ['hooks'],
  ['context', 'theme'],
  ['services'],
  ['signals'],
  ['stores'],
  ['models', 'platform'],
  ['helpers'],
];

const REACT_FREE_DIRECTORIES = [
  'services',
  'signals',
  'stores',
  'models',
  'helpers',
];

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

function getHigherLayerImports(directory) {
  const layerIndex = LAYERS.findIndex(layer => layer.includes(directory));
  const higherDirectories = LAYERS.slice(0, layerIndex).flat();
  return {
    regex: `^(\\.\\./)+(${higherDirectories.join('|')})/`,
    message: `${directory}/ must not import from a higher layer. See docs/architecture.md.`,
  };
}

function createLayerConfig(directory) {
  return {
    files: [`packages/mobile/src/${directory}/**`],
    ignores: TEST_FILES,
    rules: restrictImports(
      DEVELOPMENT_IMPORTS,
      DEVICE_ONLY_IMPORTS,
      getHigherLayerImports(directory),
      ...(REACT_FREE_DIRECTORIES.includes(directory) ? [REACT_IMPORTS] : [])
    ),
  };
}

export default defineConfig(
  { ignores: ['**/{android,ios,dist,build,test-results}/'] },
  js.configs.recommended,
  typescript.configs.recommended,
  { rules: { curly: 'error', eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['packages/*/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(DEVELOPMENT_IMPORTS),
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['packages/mobile/**/*.{ts,tsx}'],
    ignores: ['**/e2e/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['packages/mobile/src/**'],
    ignores: TEST_FILES,
    rules: restrictImports(DEVELOPMENT_IMPORTS, DEVICE_ONLY_IMPORTS),
  },
  LAYERS.flat().map(createLayerConfig),
  {
    files: ['packages/mobile/src/services/database/*.ts'],
    rules: restrictImports(
      DEVELOPMENT_IMPORTS,
      DEVICE_ONLY_IMPORTS,
      REACT_IMPORTS,
      getHigherLayerImports('services'),
      {
        regex: '^\\.\\./\\w',
        message: 'services/database/ must not import another service.',
      }
    ),
  },
  {
    files: ['packages/mobile/src/platform/native/**'],
    ignores: TEST_FILES,
    rules: restrictImports(
      DEVELOPMENT_IMPORTS,
      getHigherLayerImports('platform')
    ),
  },
  {
    files: ['packages/mobile/src/{screens,navigation,components}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "MemberExpression[property.name='setState']",
          message: 'Only services and hooks may write a store.',
        },
      ],
    },
  },
  {
    files: ['packages/mobile/src/services/**'],
    // HttpClient's timer runs only during a request, which keeps timers running.
    ignores: [...TEST_FILES, '**/HttpClient.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'CallExpression[callee.name=/^set(Timeout|Interval)$/]',
          message:
            'JavaScript timers stop in the background on Android. Use startTimeout or clock.startTicker.',
        },
      ],
    },
  },
  {
    // Hermes lacks these, although Node and the browser preview have them.
    files: ['packages/{mobile,shared}/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        'Buffer',
        'TextDecoder',
        'crypto',
        'document',
        'structuredClone',
        'window',
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted' },
        { property: 'throwIfAborted' },
        { object: 'Object', property: 'groupBy' },
        { object: 'AbortSignal', property: 'any' },
        { object: 'AbortSignal', property: 'timeout' },
        { object: 'Intl', property: 'ListFormat' },
        { object: 'Intl', property: 'PluralRules' },
        { object: 'Intl', property: 'RelativeTimeFormat' },
      ],
    },
  }
);

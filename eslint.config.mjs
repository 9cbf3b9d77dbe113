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
    'react-native-keychain',
    'react-native-maps',
    'react-native-mmkv',
    'react-native-permissions',
    'react-native-share',
  ],
  message: 'Only src/platform/native/ may import a device-only library.',
};

const USER_INTERFACE_IMPORTS = {
  regex: '^react(-native)?$|/(screens|components|hooks|navigation|context)/',
  message: 'Services, stores, helpers and models must not import React code.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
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
    ignores: [...TEST_FILES, 'packages/mobile/src/platform/native/**'],
    rules: restrictImports(DEVELOPMENT_IMPORTS, DEVICE_ONLY_IMPORTS),
  },
  {
    files: ['packages/mobile/src/{services,stores,helpers,models}/**'],
    ignores: TEST_FILES,
    rules: restrictImports(
      DEVELOPMENT_IMPORTS,
      DEVICE_ONLY_IMPORTS,
      USER_INTERFACE_IMPORTS
    ),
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

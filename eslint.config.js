import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

const react = {
  group: ['react', 'react-*', '@react-navigation/*', 'expo', 'expo-*', '@expo/*'],
  message: 'This layer runs without React and Expo.',
};
const node = { group: ['node:*'], message: 'This code also runs on the phone.' };
const nativeLibraries = {
  group: [
    'expo-*',
    '!expo-font',
    '!expo-status-bar',
    'react-native-ble-plx',
    'react-native-keychain',
    '@react-native-async-storage/*',
    '@react-native-community/*',
  ],
  message: 'Import a native library only in its adapter under src/services/native/.',
};
const wholeLibraries = {
  regex: '^(date-fns|date-fns/locale|@expo/vector-icons|@expo-google-fonts/inter)$',
  message: 'Import the one module you need, since Metro bundles all that an index names.',
};
const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results', 'playwright-report']),
  js.configs.recommended,
  tseslint.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Identifier[name=/^get(Expo|Device)PushTokenAsync$/]',
          message: 'Push takes no vendor: the phone reads our own outbox.',
        },
      ],
    },
  },
  {
    files: [...tests, '**/*.{js,cjs}'],
    extends: [tseslint.configs.disableTypeChecked],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.cjs'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.tsx', 'src/{hooks,components,navigation,context}/**/*.ts'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['index.ts', 'App.tsx', '{src,core,server}/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: '.', from: ['./dev', './bench', './e2e'] },
            { target: './core', from: ['./src', './server'] },
            { target: './src', from: './server' },
            { target: './server', from: './src' },
            {
              target: './src/services',
              from: ['screens', 'components', 'navigation', 'hooks', 'context'].map(
                (folder) => `./src/${folder}`,
              ),
            },
          ],
        },
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: [...tests, 'src/services/native/**'],
    rules: forbid(nativeLibraries, node, wholeLibraries),
  },
  {
    files: ['core/**/*.ts', 'src/services/**/*.ts'],
    ignores: [...tests, 'src/services/native/**'],
    rules: forbid(react, nativeLibraries, node, wholeLibraries),
  },
  {
    files: ['core/**/*.ts'],
    ignores: [...tests, 'core/clock.ts'],
    rules: {
      'no-restricted-globals': ['error', 'setTimeout', 'setInterval'],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'core is handed its clock.' },
      ],
    },
  },
);

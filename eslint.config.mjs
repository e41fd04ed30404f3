import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**', 'dev/testing/**'];

const DEV_IMPORTS = { group: ['**/dev/**'], message: 'Shipped code must not import dev/.' };

const DEVICE_LIBRARY_IMPORTS = {
  group: [
    '@bam.tech/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    'react-native-background-*',
    'react-native-blob-util',
    'react-native-bootsplash',
    'react-native-config',
    'react-native-geolocation-service',
    'react-native-get-random-values',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-maps',
    'react-native-notify-kit',
    'react-native-pdf',
    'react-native-permissions',
  ],
  message: 'Only src/platform/native/ imports a device library.',
};

export default defineConfig(
  globalIgnores(['.output', '**/dist', 'android', 'ios', 'server', 'vendor', 'src/api/schema.ts']),
  eslint.configs.recommended,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.recommended],
    rules: { curly: 'error', eqeqeq: 'error' },
  },
  {
    files: ['{src,dev,admin}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
    // This rule reports what the React Compiler would skip, and no build uses that compiler.
    rules: { 'react-hooks/incompatible-library': 'off' },
  },
  {
    files: ['{src,dev,bench,admin/src}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'admin/tsconfig.json', 'tsconfig.tools.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.js', '{src,admin/src}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, DEVICE_LIBRARY_IMPORTS] }],
    },
  },
  {
    files: ['src/platform/native/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] },
  },
);

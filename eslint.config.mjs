import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'src/testing/**', 'server/test/**', 'e2e/**'];

const DEVICE_LIBRARIES = {
  group: [
    '@env',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-maps',
    'react-native-permissions',
    'react-native-share',
    '**/services/native/*',
  ],
  message: 'Only src/services/native imports device libraries. Call useServices().',
};

function forbidDirectories(...directoryNames) {
  return {
    regex: `^(\\.\\./)+(${directoryNames.join('|')})/`,
    message: `This code must not import from ${directoryNames.join(', ')}.`,
  };
}

function restrictImports(files, ...patterns) {
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores(['android', 'ios', '**/dist', '.data', 'screenshots', 'test-results']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**', 'dev/preview/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: { 'no-console': 'error', 'no-restricted-globals': ['error', 'document', 'localStorage', 'window'] },
  },
  restrictImports(['src/**'], forbidDirectories('dev', 'server', 'testing'), DEVICE_LIBRARIES),
  restrictImports(['src/services/native/**'], forbidDirectories('dev', 'server', 'testing')),
  restrictImports(['server/**'], forbidDirectories('dev', 'src', 'test')),
  restrictImports(['contract/**'], forbidDirectories('dev', 'server', 'src')),
);

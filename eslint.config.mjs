import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

import { importRules } from './scripts/eslint/importRules.mjs';
import { phoneRuntimeRules } from './scripts/eslint/phoneRuntimeRules.mjs';

const TEST_FILES = ['tests/**', '**/*.test.{ts,tsx}'];

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'coverage', 'vendor']),
  { linterOptions: { noInlineConfig: true } },
  js.configs.recommended,
  reactHooks.configs.flat.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node, parserOptions: { ecmaFeatures: { jsx: true } } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommended],
    rules: { eqeqeq: 'error', '@typescript-eslint/no-non-null-assertion': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'dev/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      // The return type of a style factory would repeat every style's name.
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true, allowedNames: ['buildStyles'] },
      ],
    },
  },
  {
    files: ['index.js', 'App.tsx', 'ShareApp.tsx', 'src/**'],
    ignores: TEST_FILES,
    rules: phoneRuntimeRules,
  },
  importRules,
  {
    files: TEST_FILES,
    rules: {
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'no-restricted-properties': [
        'error',
        { object: 'jest', property: 'mock', message: 'Pass a stand-in from dev/fakes instead.' },
        { property: 'only', message: 'It would skip every other test.' },
      ],
    },
  },
);

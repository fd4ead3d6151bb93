import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const houseRules = {
  eqeqeq: ['error', 'smart'],
  'prefer-const': 'error',
  'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
};

export default defineConfig([
  globalIgnores(['.data', 'test-results', 'frontend/{dist,ios,android,.expo}']),
  {
    files: ['**/*.{js,mjs}'],
    ignores: ['frontend/**/*.js'],
    extends: [js.configs.recommended],
    languageOptions: { globals: globals.node },
    rules: houseRules,
  },
  {
    // Browser tests hand functions to the page, and Playwright reads fixture names from patterns.
    files: ['e2e/**/*.js'],
    languageOptions: { globals: globals.browser },
    rules: { 'no-empty-pattern': 'off' },
  },
  {
    files: ['frontend/**/*.js'],
    extends: [js.configs.recommended, expo],
    rules: houseRules,
  },
  {
    files: ['frontend/**/*.test.js', 'frontend/test/**/*.js', 'frontend/*.config.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
]);

import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import imports from 'eslint-plugin-import';
import globals from 'globals';
import { forbiddenImports } from './eslint.layers.js';

const houseRules = {
  eqeqeq: ['error', 'smart'],
  'prefer-const': 'error',
  'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
  'import/no-restricted-paths': [
    'error',
    { zones: forbiddenImports, basePath: import.meta.dirname },
  ],
};

const bareNavigation = {
  selector: [
    "MemberExpression[property.name='navigate']",
    "MemberExpression[object.name='navigation'][property.name='push']",
    "ObjectPattern > Property[key.name='navigate']",
  ].join(),
  message: 'Use useOpen: a bare navigate can reorder the native stack.',
};

export default defineConfig([
  globalIgnores(['.data', 'test-results', 'frontend/{dist,ios,android,.expo}']),
  {
    files: ['**/*.{js,mjs}'],
    ignores: ['frontend/**/*.js'],
    extends: [js.configs.recommended],
    plugins: { import: imports },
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
    files: ['backend/followPage/*.js'],
    languageOptions: { globals: { ...globals.browser, L: 'readonly' } },
  },
  {
    files: ['frontend/**/*.js'],
    extends: [js.configs.recommended, expo],
    rules: houseRules,
  },
  {
    files: ['frontend/**/*.js'],
    ignores: ['frontend/hooks/screen/navigation.js'],
    rules: { 'no-restricted-syntax': ['error', bareNavigation] },
  },
  {
    files: ['frontend/**/*.test.js', 'frontend/test/**/*.js', 'frontend/*.config.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
]);

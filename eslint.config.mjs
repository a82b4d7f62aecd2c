import javascript from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { boundaryConfigs } from './eslint.boundaries.mjs';

export default defineConfig(
  globalIgnores([
    '.cache/',
    '**/.expo/',
    '**/dist/',
    '{client,dev/phone}/{android,ios}/',
    'e2e/test-results/',
  ]),
  {
    linterOptions: { noInlineConfig: true },
    // Oxlint has no equivalent of noInlineConfig.
    rules: { 'no-warning-comments': ['error', { terms: ['oxlint-disable'] }] },
  },
  javascript.configs.recommended,
  { rules: { eqeqeq: ['error', 'always', { null: 'ignore' }] } },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    languageOptions: {
      parserOptions: { project: 'tsconfig.eslint.json', tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // Oxlint runs the rules that need type information, except these two, which it does not implement.
      '@typescript-eslint/no-unsafe-in': 'error',
      '@typescript-eslint/no-unused-destructure-type-properties': 'error',
    },
  },
  {
    files: ['**/*.{test,spec}.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  {
    files: ['client/{app,src/features}/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        {
          object: 'Platform',
          message: 'Only adapters and components branch on Platform: Jest tests them under both presets.',
        },
      ],
    },
  },
  // Playwright reads a fixture's dependencies from its destructuring pattern, even an empty one.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
  boundaryConfigs,
);

import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

export default defineConfig(
  { ignores: ['dist', 'dist-test-*'] },
  eslint.configs.recommended,
  tseslint.configs.strict,
  { rules: { eqeqeq: 'error', 'max-lines': ['error', 300] } },
  {
    files: ['{src,dev,scripts,bench}/**/*.ts'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
  },
  {
    // Express recognises an error handler by its four parameters, used or not.
    rules: { '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }] },
  },
  {
    // Vitest reads a fixture's dependencies from its destructuring pattern, even an empty one.
    files: ['test/support/fixtures.ts'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['src/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['**/dev/**', '**/test/**', '**/bench/**', '**/scripts/**'] },
      ],
    },
  },
);

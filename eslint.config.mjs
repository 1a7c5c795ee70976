import eslint from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.perf-test.tsx', '**/testing/**', 'e2e/**'];
const TEXT_PROPS = [
  '.*[lL]abel',
  '.*[hH]int',
  '.*[tT]itle',
  '.*[mM]essage',
  'heading',
  'placeholder',
  'text',
  'question',
  'answer',
  'moneyLocation',
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.cache', 'screenshots']),
  eslint.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    name: 'source',
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    name: 'fakes',
    files: ['dev/{fakes,preview}/**'],
    // A fake implements an asynchronous interface with synchronous code.
    rules: { '@typescript-eslint/require-await': 'off' },
  },
  {
    name: 'react',
    files: ['{mobile,console}/**/*.{ts,tsx}', 'dev/**/*.tsx'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    name: 'translated text',
    files: ['mobile/src/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        { mode: 'jsx-only', 'jsx-attributes': { include: TEXT_PROPS } },
      ],
    },
  },
  {
    name: 'tests and CommonJS',
    files: [...TEST_FILES, '**/*.{js,cjs}'],
    languageOptions: { globals: globals.jest },
    // A jest.mock factory can only load a module with require.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);

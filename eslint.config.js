import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}'];

const neverImport = (files, group) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [{ group, message: 'Imports point one way: mobile → contract ← server.' }] },
    ],
  },
});

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'mobile/generated/', 'mobile/ios/', 'mobile/android/']),
  {
    files: ['mobile/**/*.{js,mjs,cjs,ts,tsx}'],
    extends: [expo],
    // These parse every imported package, to find what the type checker finds anyway.
    rules: Object.fromEntries(
      [
        'default',
        'export',
        'named',
        'namespace',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-unresolved',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{js,mjs,ts,tsx}'],
    ignores: ['mobile/**/*.{js,mjs}'],
    extends: [typescript.configs.recommended],
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', varsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    // Metro loads assets, and Jest its mocks, through require().
    files: ['mobile/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  neverImport(['contract/src/**/*.ts'], ['@art-jobs/server/*', '@/*', 'node:*']),
  neverImport(['server/**/*.ts'], ['@/*']),
  neverImport(['mobile/**/*.{ts,tsx}'], ['@art-jobs/server/*']),
);

import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const screens = ['react', 'react-*', 'expo', 'expo-*', '@expo/*', '@/*'];
const workspace = (name) => [`@point-sale/${name}/**`, `**/${name}/src/**`];

/** Imports run one way: mobile → till → core ← server. */
const boundary = (files, group) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            group: [...group, '**/tools/**', '**/test/**'],
            message: 'Imports run mobile → till → core ← server.',
          },
        ],
      },
    ],
  },
});

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'mobile/{android,ios}', 'test-results', 'playwright-report']),
  {
    ignores: ['mobile/**'],
    extends: [js.configs.recommended, typescript.configs.recommended],
    languageOptions: { globals: { process: 'readonly', console: 'readonly', URL: 'readonly' } },
  },
  {
    files: ['mobile/**'],
    extends: [expo],
    // TypeScript checks imports, and these rules parse every dependency to do the same.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['mobile/{app,src}/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error', 'react/jsx-no-literals': 'error' },
  },
  {
    files: ['mobile/{app,src}/**/*.tsx'],
    ignores: ['**/*.web.tsx'],
    rules: {
      'react/forbid-elements': [
        'error',
        { forbid: [{ element: 'Modal', message: 'use Sheet or Overlay: iOS loses modals that nest' }] },
      ],
    },
  },
  boundary(['core/src/**'], [...screens, 'node:*', ...workspace('till'), ...workspace('server')]),
  boundary(['till/src/**'], [...screens, 'node:*', ...workspace('server')]),
  boundary(['server/src/**'], [...screens, ...workspace('till')]),
  boundary(['mobile/{app,src}/**'], ['node:*', 'kysely', ...workspace('server')]),
);

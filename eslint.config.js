import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const screens = ['react', 'react-*', 'expo', 'expo-*', '@expo/*', '@/*'];
const workspace = (name) => [`@point-sale/${name}/**`, `**/${name}/src/**`];

/** Imports run one way: mobile → till → core ← server. */
const boundary = (files, group, ...otherPatterns) => ({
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
          ...otherPatterns,
        ],
      },
    ],
  },
});

const tillBoundary = (files, ...otherPatterns) =>
  boundary(files, [...screens, 'node:*', ...workspace('server')], ...otherPatterns);

/** The till's machinery, lowest first. The shop's subjects stand on it, and open-till.ts on them. */
const machinery = ['database', 'log', 'till', 'sync', 'operations'];

const tillLayers = machinery.map((layer, height) => {
  const below = ['ports', 'sleep', ...machinery.slice(0, height + 1)].join('|');
  const [files, outward] =
    layer === 'till' ? ['till/src/till.ts', '\\./'] : [`till/src/${layer}/**`, '(\\.\\./)+'];
  return tillBoundary([files], {
    regex: `^${outward}(?!\\.|(${below})(/|$))`,
    message: `The till's layers are ${machinery.join(', ')}, then the subjects. None imports a later one.`,
  });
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
  tillBoundary(['till/src/**'], {
    regex: '/open-till$',
    message: 'Nothing in the till imports the file that opens it.',
  }),
  tillLayers,
  boundary(['server/src/**'], [...screens, ...workspace('till')]),
  boundary(['mobile/{app,src}/**'], ['node:*', 'kysely', ...workspace('server')], {
    regex: '^@point-sale/till/(database/|log/|sync/|operations/(?!operator$)|.*/(projection|tables)$)',
    message: "The app uses the till's subjects, and not its machinery.",
  }),
);

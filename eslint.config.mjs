import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const folders = (names, message, allowTypeImports = false) => ({
  regex: `^\\.\\.?/(.*/)?(${names.join('|')})(/|$)`,
  message,
  allowTypeImports,
});

const unshipped = folders(
  ['dev', 'test', 'bench'],
  'Shipped code imports nothing that is not shipped.',
);
const deviceModules = {
  regex:
    '/native/|^@dr.pogodin/|^@react-native-(async-storage|community)/|^react-native-(nitro|vision-camera|share)',
  message: 'Device modules come in through the platform.',
};
const views = ['screens', 'shell', 'components', 'hooks'];

/** Imports run one way: screens → store → services and sync → database → domain. */
const layer = (files, ...patterns) => ({
  files,
  rules: {
    '@typescript-eslint/no-restricted-imports': ['error', { patterns: [unshipped, ...patterns] }],
  },
});
const above = names => folders(names, 'Imports run from screens down to domain, never up.');

export default defineConfig(
  { ignores: ['android', 'ios', '**/build', '**/dist', 'test-results', 'playwright-report'] },
  js.configs.recommended,
  ts.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['**/*.config.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['{src,server,dev,bench,scripts}/**/*.{ts,tsx,mts}'],
    extends: [ts.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // The platform's parts are plain functions, passed around freely.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks, 'react-native': reactNative },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-native/no-inline-styles': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Identifier[name=/^useLazy.*Query$/]',
          message: 'A lazy query can resolve without its data. Use createLookupEndpoint.',
        },
      ],
    },
  },
  layer(['src/**'], deviceModules),
  layer(['index.js', 'src/native/**']),
  layer(
    ['src/{screens,components,hooks}/**'],
    deviceModules,
    folders(['database', 'services'], 'Screens reach the journal through the store.', true),
  ),
  layer(['src/store/**'], deviceModules, above(views)),
  layer(['src/{services,sync}/**'], deviceModules, above([...views, 'store'])),
  layer(['src/database/**'], deviceModules, above([...views, 'store', 'services', 'i18n'])),
  layer(['src/domain/**'], above([...views, 'store', 'services', 'database', 'i18n', 'platform']), {
    regex: '^@?react',
    message: 'The domain is plain TypeScript, which the server runs too.',
  }),
  layer(['server/**'], {
    regex: '\\.\\./src/(?!domain/)',
    message: 'The server shares only the domain.',
  }),
);

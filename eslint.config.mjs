import js from '@eslint/js';
import reactNative from '@react-native/eslint-plugin';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import { readdirSync } from 'node:fs';
import typescript from 'typescript-eslint';

const TESTS = ['**/__tests__/**', 'e2e/**'];
const TOOL_CONFIGS = ['**/*.config.{ts,mts}'];

const forbid = (target, from) => ({ target, from });

const importZones = [
  forbid('domain', ['src', 'server', 'web', 'dev', 'e2e']),
  forbid(['src', 'App.tsx', 'index.js'], ['server', 'web', 'dev', 'e2e']),
  forbid('server', ['src', 'web', 'dev', 'e2e']),
  forbid('web', ['src', 'server', 'dev', 'e2e']),
  { ...forbid('server/src/pdf', 'server/src'), except: ['./pdf'] },
  {
    ...forbid('server/src/platform', 'server/src'),
    except: ['./platform', './pdf'],
  },
  forbid(
    ['components', 'core', 'hooks', 'reducers', 'styles', 'utils'].map(
      folder => `src/${folder}`,
    ),
    'src/containers',
  ),
  ...readdirSync(new URL('src/containers', import.meta.url)).map(feature => ({
    ...forbid(`src/containers/${feature}`, 'src/containers'),
    except: [`./${feature}`],
  })),
];

// Node and browsers have all of these, so only a phone would show the crash.
const NOT_IN_HERMES = 'Hermes, the engine on the phone, lacks this.';
const missingGlobals = [
  'Buffer',
  'Iterator',
  'TextDecoder',
  'crypto',
  'structuredClone',
];
const missingProperties = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  {
    object: 'Intl',
    allowProperties: ['Collator', 'NumberFormat', 'DateTimeFormat'],
  },
];

export default defineConfig(
  globalIgnores([
    'android',
    'ios',
    'vendor',
    '**/dist',
    '**/build',
    '**/.data',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'import-x': importX },
    languageOptions: { globals: globals.node },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        {
          groups: [
            ['builtin', 'external', 'internal'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TESTS, ...TOOL_CONFIGS],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    ignores: TESTS,
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
    },
  },
  {
    files: ['App.tsx', '{src,web/src,dev/preview/app}/**'],
    ignores: TESTS,
    plugins: { 'react-hooks': reactHooks, '@react-native': reactNative },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@react-native/no-deep-imports': 'error',
    },
  },
  {
    files: ['App.tsx', '{src,domain}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        ...missingGlobals.map(name => ({ name, message: NOT_IN_HERMES })),
        {
          name: 'URL',
          message: "React Native's URL misreads a custom scheme.",
        },
      ],
      'no-restricted-properties': [
        'error',
        ...missingProperties.map(rule => ({ ...rule, message: NOT_IN_HERMES })),
      ],
    },
  },
);

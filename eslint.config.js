import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const NO_DEV = {
  regex: '^(\\.\\./)+(dev|test|bench)/|^@trails/dev',
  message: 'Production code must not import dev/, test/ or bench/.',
};
const NO_ADAPTERS = { regex: '^\\.\\.?/(.*/)?adapters(/|$)', message: 'Only an entry imports an adapter.' };
const NO_FEATURES = {
  regex: '^\\.\\.?/(.*/)?features/',
  message: 'Imports run from features to this layer.',
};
const NO_SHELL = {
  regex: '^(\\.\\./)+(app|shell)/',
  message: 'Imports run from routes and the shell to features.',
};
const NO_PLATFORM_MODULES = {
  regex:
    '^(expo-(audio|camera|file-system|haptics|image-picker|keep-awake|location|network|notifications|sharing|task-manager)|react-native-(maps|localize|view-shot)|@kesha-antonov/.*|leaflet|idb)(/|$)',
  message: 'Import platform modules in src/adapters only, behind a port.',
};
const NO_RAW_TEXT = {
  regex: '^react-native$',
  importNames: ['Text', 'Alert'],
  message: 'Use ui/text, which scales and tags its language, and ui/dialog, which also works on the web.',
};
const NO_IO = { regex: '^(react|expo|node:)', message: 'This package is pure: no React and no I/O.' };

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [NO_DEV, ...patterns] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.cache', '**/.expo', 'site', 'test-results', '**/expo-env.d.ts']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
    },
  },
  {
    files: ['{apps/guide,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
  },

  restrictImports(['apps/**', 'packages/**']),
  restrictImports(['packages/{content,walk}/**'], NO_IO),
  restrictImports(['apps/guide/src/{app,shell}/**'], NO_ADAPTERS, NO_PLATFORM_MODULES, NO_RAW_TEXT),
  restrictImports(['apps/guide/src/features/**'], NO_ADAPTERS, NO_PLATFORM_MODULES, NO_RAW_TEXT, NO_SHELL),
  restrictImports(
    ['apps/guide/src/{ports,ui,i18n}/**'],
    NO_ADAPTERS,
    NO_PLATFORM_MODULES,
    NO_FEATURES,
    NO_SHELL,
  ),
  restrictImports(['apps/guide/src/adapters/**'], NO_FEATURES, NO_SHELL),
  {
    files: ['apps/guide/src/**', 'packages/{content,walk}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'Intl', message: 'Hermes has no Welsh data: use src/i18n.' },
      ],
      'no-restricted-properties': [
        'error',
        ...['toLocaleString', 'toLocaleDateString', 'toLocaleTimeString'].map((property) => ({
          property,
          message: 'Hermes has no Welsh data: use src/i18n.',
        })),
        { property: 'toSorted', message: 'Hermes does not implement toSorted: copy, then sort.' },
      ],
    },
  },
);

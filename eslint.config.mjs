import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import i18next from 'eslint-plugin-i18next';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['test/**', 'bench/app/**', '**/*.test.{ts,tsx}', '**/*.spec.ts'];

/** A layer can import only the layers listed before it. */
const APP_LAYERS = [
  'shared',
  'theme',
  'i18n',
  'utils',
  'services',
  'contexts',
  'hooks',
  'components',
  'screens',
  'navigation',
];

const importZones = [
  ...APP_LAYERS.map((layer, index) => ({
    target: layer,
    from: [...APP_LAYERS.slice(index + 1), 'server', 'dev', 'test', 'bench'],
  })),
  {
    target: ['contexts', 'hooks', 'components', 'screens', 'navigation'],
    from: 'services/adapters',
  },
  { target: 'server/src', from: [...APP_LAYERS.slice(1), 'dev', 'test', 'bench'] },
  { target: 'dev', from: ['test', 'bench'] },
];

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', '.cache', '.expo', 'server/dist', 'test-results']),
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: globals.node, parserOptions: { ecmaFeatures: { jsx: true } } },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.recommended],
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '*.config.ts'],
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: [
      'App.tsx',
      '{components,contexts,hooks,navigation,screens,services,theme,dev/app,dev/web}/**/*.{ts,tsx}',
    ],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['App.tsx', '{components,navigation,screens}/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              '.*[lL]abel',
              '.*[tT]itle',
              '.*[hH]int',
              '.*[mM]essage',
              'description',
              'placeholder',
              'alt',
            ],
          },
          'should-validate-template': true,
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXElement[openingElement.name.name!="ThemedText"] > JSXExpressionContainer > Literal',
          message: 'React Native cannot render a string outside a text component.',
        },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message:
                'Import from lucide-react-native/icons/<name>: Metro bundles the whole barrel.',
            },
            {
              name: 'react-native',
              importNames: ['Alert', 'FlatList', 'Image'],
              message: 'Use ConfirmDialog, FlashList and Photo.',
            },
          ],
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    // Vitest and Playwright fixtures declare their dependencies by destructuring.
    rules: { 'no-empty-pattern': 'off' },
  },
);

import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const SOURCE = 'apps/mobile/src';

const DEVICE_LIBRARIES = [
  '@op-engineering/op-sqlite',
  '@react-native-community/netinfo',
  '@react-native-google-signin/google-signin',
  '@sayem314/react-native-keep-awake',
  'react-native-cloud-storage',
  'react-native-fs',
  'react-native-haptic-feedback',
  'react-native-nitro-sound',
  'react-native-permissions',
  'react-native-share',
];
const USER_INTERFACE_LAYERS = ['screens', 'navigation', 'components'];
const DATA_LAYERS = ['drafts', 'sync', 'database', 'api'];

function forbidDirectories(directories, options = {}) {
  return {
    regex: `^(\\.\\./)+(${directories.join('|')})(/|$)`,
    caseSensitive: true,
    message: 'Imports point one way: screens → hooks → (drafts, sync, database, api) → domain.',
    ...options,
  };
}

const toolingPattern = forbidDirectories(['dev', 'test', 'e2e', 'bench']);
const nativePatterns = [
  { regex: '^\\..*/native/', message: 'Only index.js imports src/native/.' },
  { group: DEVICE_LIBRARIES, message: 'Only src/native/ imports device libraries.' },
];

function restrictImports(directories, patterns) {
  return {
    files: directories.map((directory) => `${SOURCE}/${directory}/**`),
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [toolingPattern, ...patterns] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['servers/', '**/android/', '**/ios/', '**/dist/', `${SOURCE}/api/generated/`]),
  eslint.configs.recommended,
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeChecked],
    plugins: { 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: {
        project: ['apps/mobile/tsconfig.json', 'apps/mobile/tsconfig.tools.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // Service interfaces are plain objects of functions, none of which reads `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: [`${SOURCE}/**`],
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value="web"]', message: 'src/ does not check for a browser.' },
      ],
    },
  },
  restrictImports(['**'], nativePatterns),
  restrictImports(['native'], [forbidDirectories([...USER_INTERFACE_LAYERS, 'hooks', 'store'])]),
  restrictImports(USER_INTERFACE_LAYERS, [
    ...nativePatterns,
    forbidDirectories(DATA_LAYERS, { allowTypeImports: true }),
  ]),
  restrictImports(
    ['hooks', 'store'],
    [...nativePatterns, forbidDirectories(USER_INTERFACE_LAYERS, { allowTypeImports: true })],
  ),
  restrictImports(DATA_LAYERS, [
    ...nativePatterns,
    forbidDirectories([...USER_INTERFACE_LAYERS, 'hooks', 'store']),
  ]),
  restrictImports(
    ['domain'],
    [
      ...nativePatterns,
      forbidDirectories([...USER_INTERFACE_LAYERS, ...DATA_LAYERS, 'hooks', 'store', 'services']),
      { group: ['react', 'react-native*', 'axios', 'kysely'], message: 'domain/ is pure.' },
    ],
  ),
);

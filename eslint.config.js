const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['tests/**', '**/*.test.{ts,tsx}'];

const DIRECTORIES = [
  'app',
  'components',
  'config',
  'contexts',
  'demo',
  'dev',
  'domain',
  'functions',
  'services',
  'tests',
];

const FIREBASE_IMPORT = {
  regex: '^@?firebase',
  message: 'Only services/, functions/, dev/ and tests import Firebase.',
};
const UI_LIBRARY_IMPORT = {
  regex: '^@?(react|expo)',
  message: 'This code also runs on the server, so it imports neither React nor Expo.',
};
const LARGE_ENTRY_POINT_IMPORT = {
  regex: '^(zod|date-fns|@expo/vector-icons)$',
  allowTypeImports: true,
  message: 'Import a subpath (zod/mini, date-fns/addDays): the index is bundled whole.',
};

/** Limits the project directories and packages that the files matching `pattern` may import. */
function restrictImports(pattern, allowedDirectories, restrictedPackages = []) {
  const restrictedDirectories = DIRECTORIES.filter((name) => !allowedDirectories.includes(name));
  const directoryImport = {
    regex: `^@/(${restrictedDirectories.join('|')})/`,
    message: `${pattern} may import only from ${allowedDirectories.join(', ')}.`,
  };
  const patterns = [directoryImport, LARGE_ENTRY_POINT_IMPORT, ...restrictedPackages];
  return {
    files: [pattern],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const APP_DIRECTORIES = ['app', 'components', 'config', 'contexts', 'demo', 'domain', 'services'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'reports']),
  expoConfig,
  {
    // TypeScript checks all of these, and each rule parses every imported module again.
    rules: {
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-duplicates': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      globals: {
        __dirname: 'readonly',
        __filename: 'readonly',
        jest: 'readonly',
        afterAll: 'readonly',
        beforeEach: 'readonly',
      },
    },
  },
  restrictImports('index.ts', APP_DIRECTORIES, [FIREBASE_IMPORT]),
  restrictImports('app/**', APP_DIRECTORIES, [FIREBASE_IMPORT]),
  restrictImports(
    'contexts/**',
    ['contexts', 'components', 'config', 'domain', 'services'],
    [FIREBASE_IMPORT],
  ),
  restrictImports('components/**', ['components', 'config', 'domain'], [FIREBASE_IMPORT]),
  restrictImports('config/**', ['config', 'domain'], [FIREBASE_IMPORT]),
  restrictImports('demo/**', ['demo', 'domain', 'services'], [FIREBASE_IMPORT]),
  restrictImports('services/**', ['services', 'config', 'domain']),
  restrictImports('domain/**', ['domain'], [FIREBASE_IMPORT, UI_LIBRARY_IMPORT]),
  restrictImports('functions/**', ['functions', 'domain'], [UI_LIBRARY_IMPORT]),
]);

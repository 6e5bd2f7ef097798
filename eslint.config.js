const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const PHONE = ['app', 'components', 'api', 'context', 'storage', 'services', 'constants'];
const ALL = [...PHONE, 'core', 'server', 'dev', 'test', 'bench'];

/** What each folder may import besides itself. */
const MAY_IMPORT = {
  app: [...PHONE, 'core'],
  components: ['api', 'context', 'storage', 'services', 'constants', 'core'],
  api: ['context', 'storage', 'services', 'core'],
  context: ['storage', 'services', 'constants', 'core'],
  storage: ['core'],
  services: ['core'],
  constants: [],
  core: [],
  server: ['core'],
};

function importRule(folder, allowed) {
  const forbidden = ALL.filter((other) => other !== folder && !allowed.includes(other));
  const patterns = [
    { regex: `^@/(${forbidden.join('|')})/`, message: `${folder}/ may not depend on that folder.` },
    { regex: '^\\.', message: 'Import through the @/ alias.' },
  ];
  if (allowed.includes('services')) {
    patterns.push({
      regex: '^@/services/',
      allowTypeImports: true,
      message: 'Only an entry point picks an adapter. Use useServices().',
    });
  }
  return {
    files: [`${folder}/**/*.{ts,tsx}`],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ['build/', 'dist/', '**/.expo/', 'ios/', 'android/'] },
  expo,
  {
    rules: {
      'no-nested-ternary': 'error',
      curly: ['error', 'multi-line'],
      // TypeScript checks these, and far faster.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-import-type-side-effects': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  ...Object.entries(MAY_IMPORT).map(([folder, allowed]) => importRule(folder, allowed)),
]);

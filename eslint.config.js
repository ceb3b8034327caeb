const { readdirSync } = require('node:fs');

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

const featureZones = readdirSync(`${__dirname}/src/features`).map((feature) => ({
  target: `src/features/${feature}`,
  from: 'src/features',
  except: [feature],
  message: 'A feature does not import another feature. Move shared code to src/components or src/hooks.',
}));

const LAYER_MESSAGE = 'Imports run one way: screens, hooks, services, domain.';

const layerZones = [
  { target: 'packages/domain', from: ['src', 'functions', 'catalog'] },
  {
    target: ['src/services', 'src/config'],
    from: ['src/features', 'src/components', 'src/hooks', 'src/contexts'],
  },
  { target: ['src/hooks', 'src/components', 'src/contexts'], from: 'src/features' },
  { target: 'src/features/*/{hooks,components}/**', from: 'src/features/*/screens/**' },
].map((zone) => ({ ...zone, message: LAYER_MESSAGE }));

const releaseZone = {
  target: ['index.ts', 'app.config.ts', 'src', 'functions', 'packages', 'catalog'],
  from: ['dev', 'tests'],
  message: 'Release code does not import dev/ or tests/. The dev entry passes stand-ins in.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'functions/lib/', 'dev/functions/lib/', 'ios/', 'android/']),
  expoConfig,
  {
    rules: {
      // TypeScript reports these, and the rules are slow because they parse every imported package.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|jpg|ttf|json)$'] }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      // A zod schema or a context can share its name with a type, and TypeScript reports real conflicts.
      '@typescript-eslint/no-redeclare': 'off',
    },
  },
  {
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones, releaseZone] },
      ],
    },
  },
  {
    files: ['src/**', 'packages/**'],
    ignores: ['src/services/**', 'src/config/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?firebase(/|-|$)',
              message: 'Only src/services and src/config import Firebase.',
            },
          ],
        },
      ],
    },
  },
]);

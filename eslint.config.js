const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// A layer imports only the layers after it.
const LAYERS = ['app', 'components', 'hooks', 'models', 'services', 'utils'];
const SOURCE_FILES = [`{${LAYERS},config,constants,locales,types}/**/*.{ts,tsx}`, 'index.ts'];
const HERMES_MESSAGE = 'Hermes does not implement this.';

const PRODUCTION_PATTERNS = [
  { regex: '^@/(dev|test|e2e)/', message: 'Production source does not import dev/, test/ or e2e/.' },
  { regex: '^@/server/(?!openapi\\.json)', message: 'From server/ the app imports only openapi.json.' },
];

function restrictImports(files, ...patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns: [...PRODUCTION_PATTERNS, ...patterns] }] } };
}

module.exports = defineConfig([
  { ignores: ['server', '**/dist', '**/.expo', 'types/api.generated.ts', 'test-results'] },
  expo,
  {
    rules: {
      'no-nested-ternary': 'error',
      // tsc and the test runners resolve every import, and these rules parse node_modules to do it again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: SOURCE_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
          message: 'Hermes has no iterator helpers; spread the iterator into an array.',
        },
      ],
    },
  },
  restrictImports(SOURCE_FILES),
  ...LAYERS.slice(1).map((layer, index) =>
    restrictImports([`${layer}/**`], {
      regex: `^@/(${LAYERS.slice(0, index + 1).join('|')})/`,
      message: `Imports go ${LAYERS.join(' → ')}.`,
    }),
  ),
  {
    ...restrictImports(['app/*/**'], { regex: '^@/app/', message: 'Modules link by route name.' }),
    ignores: ['app/navigation/**'],
  },
  {
    ...restrictImports(['app/*/*'], { regex: '^(@/app|\\.\\.)/', message: 'Modules link by route name.' }),
    ignores: ['app/navigation/**'],
  },
]);

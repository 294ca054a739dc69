import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const NO_DEV_IMPORTS = {
  regex: '/(dev|test|bench)/',
  message: 'Production source does not import dev/, test/ or bench/.',
};
const NO_SQL = { regex: '^sql-template-tag$', allowTypeImports: true, message: 'SQL belongs in a queries file.' };
const NO_UPWARD_IMPORTS = { regex: '(routes|service)\\.js$', message: 'Imports go routes → service → queries.' };

export default defineConfig(
  { ignores: ['dist', 'src/api.generated.ts'] },
  eslint.configs.recommended,
  typescript.configs.recommended,
  { rules: { 'no-nested-ternary': 'error', eqeqeq: 'error' } },
  {
    files: ['src/**/*.ts'],
    languageOptions: { parserOptions: { project: './tsconfig.build.json', tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [NO_DEV_IMPORTS, NO_SQL] }],
    },
  },
  {
    files: ['src/**/*queries.ts'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [NO_DEV_IMPORTS, NO_UPWARD_IMPORTS] }] },
  },
);

import reactConfig from 'eslint-config-expo/flat/utils/react.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'mobile/jest/**'];

function restrictImports(workspace, group) {
  const message = `The ${workspace} workspace must not import this. See docs/architecture.md.`;
  return {
    files: [`${workspace}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group, message },
            { regex: '\\.\\./(core|mobile|server|web|dev)/', message },
          ],
        },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', 'artifacts/', 'mobile/{ios,android}/']),
  typescript.configs.strictTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  { files: ['{mobile,web,dev/preview}/**/*.{ts,tsx}'], extends: [reactConfig] },
  restrictImports('core', ['@levelmark/*', 'node:*', 'react', 'react-*', 'expo', 'expo-*']),
  restrictImports('mobile', ['@levelmark/*', '!@levelmark/core']),
  restrictImports('server', ['@levelmark/*', '!@levelmark/core']),
  restrictImports('web', ['@levelmark/*', '!@levelmark/core']),
  // An adapter or a fake may implement an asynchronous method with synchronous calls.
  {
    files: ['dev/src/fakes/**', 'dev/preview/**', 'mobile/src/services/adapters/native'].map(
      (path) => `${path}/*.{ts,tsx}`,
    ),
    rules: { '@typescript-eslint/require-await': 'off' },
  },
  { files: ['**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  // React Navigation takes the route types through a global namespace.
  {
    files: ['mobile/src/navigation/types.ts'],
    rules: {
      '@typescript-eslint/no-namespace': 'off',
      '@typescript-eslint/no-empty-object-type': 'off',
    },
  },
  {
    files: [...TEST_FILES, '**/*.{js,cjs}'],
    extends: [typescript.configs.disableTypeChecked],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
);

import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const SOURCE = ['*/src/**/*.{ts,tsx}', 'scripts/**/*.ts', 'bench/**/*.ts'];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.cache',
    '.data',
    'frontend/{android,ios,public}',
  ]),
  {
    ignores: ['frontend/**'],
    extends: [js.configs.recommended, typescript.configs.recommended],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['frontend/**/*.{js,ts,tsx}'],
    extends: [expo],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      // The compiler checks these, and much faster.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: SOURCE,
    ignores: ['**/*.spec.ts'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['common/src/**/*.ts', 'backend/src/**/*.ts'],
    ignores: ['**/*.spec.ts', 'backend/src/core/clock.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        {
          object: 'Date',
          property: 'now',
          message: 'Time comes from Clock, or from a `now` argument.',
        },
      ],
    },
  },
  {
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "ExpressionStatement > CallExpression[callee.object.name='fc'][callee.property.name='assert']",
          message: 'Await fc.assert, or the property cannot fail its test.',
        },
        {
          selector: "JSXElement > JSXExpressionContainer > Literal[value=' ']",
          message:
            'A phone crashes on text outside <Text>, which the web build hides.',
        },
      ],
    },
  },
);

import expo from 'eslint-config-expo/flat.js';
import lingui from 'eslint-plugin-lingui';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';
import { noHermesGaps } from './apps/phone/build/hermes-rule.cjs';

const source = ['{apps,bench,dev,scripts,server,src}/**/*.{ts,tsx}'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'test-results', '{apps,dev}/phone/{ios,android}']),
  expo,
  {
    // The compiler checks these, and much faster.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  { files: ['**/*.cjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: source,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      // A record's schema and its type share one name.
      '@typescript-eslint/no-redeclare': 'off',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['src/{engine,model,rules}/**'],
    rules: {
      'no-restricted-globals': ['error', 'Buffer', 'process', 'window', 'document', 'fetch', '__DEV__'],
    },
  },
  {
    files: ['src/ui/**'],
    extends: [lingui.configs['flat/recommended']],
    rules: {
      'no-restricted-globals': ['error', 'Buffer', 'process', '__DEV__'],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXText[value=/\\p{L}/u]:not(JSXElement[openingElement.name.name=Trans] JSXText)',
          message: 'Text goes through Lingui.',
        },
        {
          selector:
            'JSXAttribute[name.name=/(^|-|[a-z])([lL]abel|[tT]itle|[hH]int|placeholder|caption|detail|message)$/] > Literal[value=/\\p{L}/u]',
          message: 'Text goes through Lingui.',
        },
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours come from the tokens.',
        },
      ],
    },
  },
  {
    files: ['src/{engine,model,rules,ui,platform/phone}/**', 'server/client/**'],
    plugins: { hermes: { rules: { 'no-gaps': noHermesGaps } } },
    rules: { 'hermes/no-gaps': 'error' },
  },
  { files: ['src/ui/design/tokens.ts'], rules: { 'no-restricted-syntax': 'off' } },
);

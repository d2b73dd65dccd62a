import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.{test,spec}.{ts,tsx}', '**/testing/**', 'mobile/test/**'];

const forbidImports = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});
const folders = (names, message) => ({ regex: `^(@/|(\\.\\./)+)(${names.join('|')})(/|$)`, message });
const ONE_WAY =
  'Imports run one way: screens, then features, then components and hooks, then services and stores, then core.';
const FAKE = { regex: '/fake/', message: 'The fake backend is for tests.' };

const WORDS = '/[a-z\\u3040-\\ud7a3]/i';
const READ_OUT = '/^(label|title|subtitle|placeholder|message|hint|aria-label|accessibility(Label|Hint))$/';
const SHOWN = `:matches(JSXElement, JSXFragment, JSXAttribute[name.name=${READ_OUT}]) > JSXExpressionContainer`;
const LITERAL_TEXT = [
  `JSXText[value=${WORDS}]`,
  `JSXAttribute[name.name=${READ_OUT}] > Literal[value=${WORDS}]`,
  `${SHOWN} > Literal[value=${WORDS}]`,
  `${SHOWN} > :matches(ConditionalExpression, LogicalExpression) > Literal[value=${WORDS}]`,
  `${SHOWN} > TemplateLiteral > TemplateElement[value.raw=${WORDS}]`,
];

const screenFolders = readdirSync(new URL('mobile/src/screens', import.meta.url));

export default defineConfig(
  globalIgnores(['**/dist', '**/dist-*', '**/.expo', '.cache', 'test-results', 'mobile/ios', 'mobile/android']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // React Navigation learns the app's routes through a global interface.
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      // Metro loads pictures and fonts through require.
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(otf|ttf|png)$'] }],
    },
  },
  { files: ['**/*.{ts,tsx}'], ignores: TESTS, rules: { 'max-lines': ['error', 250] } },
  {
    name: 'typed',
    files: ['{core,backend,mobile}/src/**/*.{ts,tsx}', 'mobile/{App.tsx,index.ts}', '{scripts,bench}/**/*.ts'],
    ignores: TESTS,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: fileURLToPath(new URL('.', import.meta.url)) },
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      // A button may run an async handler: saving reports its own failures.
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}', ...TESTS],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['mobile/public/**/*.js'], languageOptions: { globals: { ...globals.browser, ...globals.serviceworker } } },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['mobile/src/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'mobile/src/theme/**', 'mobile/src/i18n/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...LITERAL_TEXT.map((selector) => ({ selector, message: 'Text comes from the locale files.' })),
        {
          selector: 'JSXElement[openingElement.name.name!="Text"] > JSXExpressionContainer > Literal[value=" "]',
          message: 'A phone refuses a string outside Text, although a browser takes it.',
        },
        {
          selector: 'ImportSpecifier[imported.name=/^local(Day|WallTime)$/]',
          message: 'After a flight, Date is in the wrong zone on a phone. Use useToday or wallTimeAt.',
        },
        { selector: 'Literal[value=/#[0-9a-f]{6}\\b|rgba?\\(/i]', message: 'Colours come from the theme.' },
      ],
    },
  },

  forbidImports(['core/src/**'], {
    regex: '^(?!\\.|class-validator$|date-fns/|uuid$)',
    message: 'core is pure: no React, Nest or I/O.',
  }),
  forbidImports(['backend/src/**'], folders(['mobile', 'core'], 'The backend imports only the core package.')),
  forbidImports(
    ['mobile/src/{services,stores}/**'],
    folders(['screens', 'navigation', 'features', 'components', 'hooks'], ONE_WAY),
    FAKE,
  ),
  forbidImports(['mobile/src/hooks/**'], folders(['screens', 'features', 'components'], ONE_WAY), FAKE),
  forbidImports(['mobile/src/components/**'], folders(['screens', 'features'], ONE_WAY), FAKE),
  forbidImports(['mobile/src/features/**'], folders(['screens'], ONE_WAY), FAKE),
  screenFolders.map((folder) => {
    const others = screenFolders.filter((other) => other !== folder);
    const message = 'What two folders of screens share goes in features, components or hooks.';
    return forbidImports(
      [`mobile/src/screens/${folder}/**`],
      { regex: `^@/screens/(${others.join('|')})(/|$)`, message },
      FAKE,
    );
  }),
);

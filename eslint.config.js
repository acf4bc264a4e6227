import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/tests/**', 'e2e/**'];
const REACT_AND_NATIVE = '^(react|react-native.*|expo.*|@react-native.*|@expo/.*|react-i18next)$';

/** Forbids imports whose path matches a pattern, or a pattern with `{ typesOnly: true }` beside it. */
function layer(files, ...forbidden) {
  const patterns = forbidden.map(([regex, message, { typesOnly = false } = {}]) => ({
    regex,
    message,
    allowTypeImports: typesOnly,
  }));
  return { files, rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] } };
}

const outward = (...folders) => [
  `^(@/src/|(\\.\\./)+)(${folders.join('|')})(/|$)`,
  'Imports point inward: see docs/architecture.md.',
];
const notBackend = ['(^|/)backend(/|$)', 'The app never imports the backend.'];
const notFrontend = ['(^|/)frontend(/|$)', 'The backend never imports the app.'];
const notRoutes = ['^@/app/', 'Routes import screens, not the reverse.'];
const notDemo = ['(^|/)demo/', 'The demo stays out of the code that a real server runs.'];

/** Node and browsers have these, so every test would pass, and a phone would throw. */
const NOT_IN_HERMES = [
  ...['toSorted', 'toSpliced'].map((property) => ({ property })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  { object: 'Array', property: 'fromAsync' },
  ...['DisplayNames', 'DurationFormat', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((missing) => ({ ...missing, message: "Hermes, the phone's JavaScript engine, lacks it." }));

/** A folder under `components/` may import only those before it, so that there are no cycles. */
// prettier-ignore
const COMPONENT_FOLDERS = [
  'ui', 'brand', 'accounts', 'photos', 'map', 'scans', 'capture', 'outbox', 'coverage', 'fleet',
  'work-orders', 'inspections', 'defects', 'assets', 'findings', 'review', 'planning', 'streets',
  'patrol', 'dashboard', 'reports', 'saved-areas', 'today', 'more', 'shell', 'map-tab',
];
const componentLayers = readdirSync(new URL('frontend/src/components', import.meta.url)).map(
  (folder) => {
    const place = COMPONENT_FOLDERS.indexOf(folder);
    if (place < 0) throw new Error(`Add components/${folder} to COMPONENT_FOLDERS`);
    return layer([`frontend/src/components/${folder}/**`], notBackend, notRoutes, [
      `^(@/src/components/|(\\.\\./)+)(${COMPONENT_FOLDERS.slice(place + 1).join('|')})(/|$)`,
      'This would let feature folders form a cycle: see COMPONENT_FOLDERS in eslint.config.js.',
    ]);
  },
);

export default defineConfig(
  globalIgnores(['**/dist', '**/.cache', '**/.expo', 'frontend/{android,ios}', '**/expo-env.d.ts']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', varsIgnorePattern: '^_' },
      ],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-invalid-void-type': 'off',
    },
  },
  {
    files: ['**/*.{js,mjs,cjs}', ...TESTS],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['frontend/{app,src}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name="queryKey"] > ArrayExpression',
          message: 'Make query keys with defineKey.',
        },
        {
          selector:
            'CatchClause[param=null], CallExpression[callee.property.name="catch"] > ArrowFunctionExpression[params.length=0]',
          message: 'Do not drop an error: use logged() or logError().',
        },
        {
          selector:
            'JSXOpeningElement[name.name=/^(Pressable|Touchable.+)$/]:not(FunctionDeclaration[id.name="Touchable"] *)',
          message: 'Use Touchable, which guards against a double tap.',
        },
        {
          selector:
            'JSXOpeningElement[name.name="Modal"]:not(FunctionDeclaration[id.name="WindowModal"] *)',
          message: 'Use Sheet or WindowModal, which turn with the phone.',
        },
      ],
    },
  },
  {
    files: ['frontend/{app,src}/**/*.tsx'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'label',
              'title',
              'eyebrow',
              'subtitle',
              'hint',
              'message',
              'placeholder',
              'accessibilityLabel',
              'accessibilityHint',
              'aria-label',
            ],
          },
          callees: { include: ['String'] },
          'object-properties': { include: ['label', 'title', 'hint', 'message'] },
          words: { exclude: ['[^\\p{L}]+'].map((pattern) => new RegExp(`^${pattern}$`, 'u')) },
        },
      ],
    },
  },
  {
    files: ['frontend/{app,src}/**/*.{ts,tsx}'],
    ignores: ['**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'localStorage',
        'indexedDB',
        'navigator',
        'location',
        'crypto',
      ],
    },
  },
  {
    files: ['frontend/{app,src}/**', 'domain/src/**'],
    ignores: ['**/*.web.{ts,tsx}'],
    rules: { 'no-restricted-properties': ['error', ...NOT_IN_HERMES] },
  },
  layer(['domain/src/**'], notBackend, notFrontend, [
    `^node:|${REACT_AND_NATIVE}`,
    'The domain is pure TypeScript.',
  ]),
  layer(['backend/src/**'], notFrontend),
  layer(['backend/src/{routers,http}/**'], notFrontend, notDemo, outward('cli')),
  layer(
    ['backend/src/{application,import}/**'],
    notFrontend,
    ['/search/.', "Go through the search folder's index.ts."],
    notDemo,
    outward('routers', 'http', 'cli'),
  ),
  layer(
    ['backend/src/adapters/**'],
    notFrontend,
    notDemo,
    outward('application', 'routers', 'http', 'cli'),
  ),
  layer(['frontend/{app,src}/**'], notBackend, notRoutes),
  componentLayers,
  layer(['frontend/src/hooks/**'], notBackend, notRoutes, outward('components')),
  layer(['frontend/src/context/**'], notBackend, notRoutes, outward('components', 'hooks')),
  layer(
    ['frontend/src/{api,services,i18n,theme}/**'],
    notBackend,
    notRoutes,
    outward('components', 'hooks', 'context'),
    [...outward('application(?!/(unreachable|log|cache/etags)$)'), { typesOnly: true }],
  ),
  layer(
    ['frontend/src/application/**'],
    notBackend,
    notRoutes,
    outward('components', 'hooks', 'context'),
    [...outward('api', 'services'), { typesOnly: true }],
    [REACT_AND_NATIVE, 'The application layer has no React and no native module.'],
  ),
);

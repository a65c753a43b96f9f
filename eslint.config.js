const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** Each layer may import only from itself and the layers after it. */
const APP_LAYERS = [
  ['app'],
  ['components'],
  ['hooks', 'stores'],
  ['services'],
  ['data'],
  ['content'],
];
const APP_DIRECTORIES = [...APP_LAYERS.flat(), 'constants', 'i18n'];
const APP_ENTRY_FILES = ['App.tsx', 'index.tsx'];
const UNSHIPPED_DIRECTORIES = ['dev', 'test', 'scripts'];

const importZones = [
  ...APP_LAYERS.slice(1).map((target, index) => ({
    target,
    from: APP_LAYERS.slice(0, index + 1).flat(),
  })),
  { target: ['data', 'content'], from: ['constants', 'i18n'] },
  { target: [...APP_DIRECTORIES, ...APP_ENTRY_FILES], from: ['server', ...UNSHIPPED_DIRECTORIES] },
  {
    target: 'server',
    from: [
      ...APP_DIRECTORIES.filter((directory) => !['data', 'content'].includes(directory)),
      ...UNSHIPPED_DIRECTORIES,
    ],
  },
];

const oversizedImports = [
  { name: 'date-fns', message: 'Import from a subpath such as date-fns/format.' },
  {
    name: '@expo/vector-icons',
    message: 'The root import bundles 19 fonts. Use the Icon component.',
  },
  { name: 'zod', message: 'zod adds 107 KB to the app bundle. Use it in server/ only.' },
];

const ITERATOR_FACTORIES = 'keys|values|entries|matchAll';
const ITERATOR_HELPERS = 'map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find';
const unsupportedByHermes = [
  'MemberExpression[property.name="toSorted"]',
  'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
  'MemberExpression[object.name="Array"][property.name="fromAsync"]',
  'MemberExpression[object.name=/^(Temporal|Iterator)$/]',
  'MemberExpression[object.name="Intl"][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]',
  `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/][object.callee.property.name=/^(${ITERATOR_FACTORIES})$/][object.callee.object.name!="Object"]`,
].map((selector) => ({ selector, message: 'Hermes does not implement this API.' }));

module.exports = defineConfig([
  { ignores: ['dist', 'build', '**/.expo'] },
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: [
      ...APP_DIRECTORIES.map((directory) => `${directory}/**/*.{ts,tsx}`),
      ...APP_ENTRY_FILES,
    ],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': ['error', { paths: oversizedImports }],
      'no-restricted-syntax': ['error', ...unsupportedByHermes],
    },
  },
  {
    files: ['{data,content}/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: oversizedImports, patterns: [{ regex: '^(react|expo|zustand)' }] },
      ],
    },
  },
]);

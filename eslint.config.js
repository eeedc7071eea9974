const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** Forbids the files in `target` to import from any of the directories in `sources`. */
function forbidImports(root, target, sources) {
  return { target: `${root}/${target}`, from: sources.map((source) => `${root}/${source}`) };
}

const APP_ZONES = [
  { target: ['./index.js', './App.jsx', './src'], from: ['./dev', './server', './test', './e2e'] },
  { target: ['./App.jsx', './src/!(platform)/**'], from: './src/platform' },
  forbidImports('./src', 'screens', ['navigation', 'screens']),
  forbidImports('./src', 'components', ['navigation', 'screens']),
  {
    target: './src/components',
    from: './src/lib/api',
    except: ['./errors.js'],
    message: 'A component receives data and handlers from its screen.',
  },
  forbidImports('./src', 'hooks', ['navigation', 'screens']),
  forbidImports('./src', 'stores', ['navigation', 'screens', 'components', 'hooks']),
  forbidImports('./src', 'lib', ['navigation', 'screens', 'components', 'hooks', 'stores']),
];

const ENTRY_LAYERS = ['routes', 'web', 'middleware', 'jobs', 'cli'];
const STATEFUL_LAYERS = ['services', 'queries', 'database', 'adapters'];

const SERVER_ZONES = [
  { target: './server', from: ['./src', './dev'] },
  forbidImports('./server', 'src', ['dev', 'test', 'bench']),
  forbidImports('./server/src', 'routes', ['queries', 'database', 'jobs', 'web']),
  forbidImports('./server/src', 'web', ['queries', 'database', 'jobs']),
  forbidImports('./server/src', 'middleware', ['queries', 'jobs', 'routes', 'web']),
  forbidImports('./server/src', 'jobs', ['queries', 'routes', 'web']),
  forbidImports('./server/src', 'services', ENTRY_LAYERS),
  forbidImports('./server/src', 'serializers', [...ENTRY_LAYERS, ...STATEFUL_LAYERS, 'views']),
  forbidImports('./server/src', 'views', [...ENTRY_LAYERS, ...STATEFUL_LAYERS]),
  forbidImports('./server/src', 'queries', [...ENTRY_LAYERS, 'services', 'serializers', 'views']),
  forbidImports('./server/src', 'database', [...ENTRY_LAYERS, 'services', 'queries']),
  forbidImports('./server/src', 'domain', [
    ...ENTRY_LAYERS,
    ...STATEFUL_LAYERS,
    'serializers',
    'views',
  ]),
  {
    target: './server/src/{routes,web,jobs,cli}/**',
    from: './server/src/services/*/steps/**',
    message: 'A step takes a locked transaction, which only a service can open.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/*.d.ts', 'android', 'ios', 'playwright-report']),
  expoConfig,
  {
    // Parsing packages to verify their exports would take most of the run time.
    settings: { 'import/ignore': ['node_modules', '\\.(json|png|webp)$'] },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', { args: 'none', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...APP_ZONES, ...SERVER_ZONES] },
      ],
    },
  },
  {
    files: ['index.js', 'App.jsx', 'src/**'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage'],
      'no-restricted-imports': [
        'error',
        { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>.' },
        { name: 'date-fns', message: 'Import date-fns/<function>.' },
      ],
    },
  },
  {
    files: ['**/*.config.js', 'server/**', 'e2e/**', 'dev/scripts/**'],
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    rules: {
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
      // Playwright's and Vitest's fixtures declare their dependencies as a pattern and call `use`.
      'no-empty-pattern': 'off',
      'react-hooks/rules-of-hooks': 'off',
    },
  },
  {
    files: ['server/src/**'],
    ignores: ['server/src/config.js'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'process', property: 'env', message: 'Read settings in src/config.js.' },
      ],
    },
  },
  {
    // No file imports a test, so none is in a cycle. The rule would walk the whole graph for each.
    files: ['**/*.{test,spec}.{js,jsx}'],
    rules: { 'import/no-cycle': 'off' },
  },
  { files: ['test/**'], languageOptions: { globals: { ...globals.jest, __dirname: 'readonly' } } },
]);

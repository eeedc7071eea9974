const BABEL_PATTERN = '\\.[jt]sx?$';
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@gorhom',
  'lucide-react-native',
  'standard-navigation',
];

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, { caller }] = transform[BABEL_PATTERN];
  const babelOptions = {
    configFile: require.resolve('./test/support/babel.config.js'),
    // As in a release bundle, Babel keeps the syntax that Hermes runs.
    caller: { ...caller, engine: 'hermes' },
  };
  const babelTransform = [transformer, babelOptions];

  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['<rootDir>/test/**/*.test.{js,jsx}'],
    transform: {
      [BABEL_PATTERN]: babelTransform,
      '\\.mjs$': babelTransform,
      '\\.yaml$': '<rootDir>/test/support/yamlTransformer.js',
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
    // The fixtures' trips are in 2027, and a date in another year shows its year.
    fakeTimers: { now: Date.parse('2027-01-10T17:00:00Z') },
    clearMocks: true,
    restoreMocks: true,
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The default leaves one core idle, which halves the speed on two.
  maxWorkers: '100%',
  // The first test of a file also transforms React Native's lazily loaded modules.
  testTimeout: 60_000,
};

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
  const [transformer, babelOptions] = transform[BABEL_PATTERN];
  const babelTransform = [transformer, { ...babelOptions, presets: ['babel-preset-expo'] }];

  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['<rootDir>/test/**/*.test.{js,jsx}'],
    transform: { [BABEL_PATTERN]: babelTransform, '\\.mjs$': babelTransform },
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
  // The first test of a file also transforms React Native's lazily loaded modules.
  testTimeout: 60_000,
};

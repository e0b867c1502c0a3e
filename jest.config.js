// Keeps Node's `fetch`, which Expo would replace with one that needs a native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// Far from Dhaka and from UTC, so that a date converted in the wrong zone changes its day.
process.env.TZ = 'America/Los_Angeles';

const SUPPORT_DIRECTORY = '<rootDir>/test/native/support';

/** Name prefixes of the packages that need Babel, for Flow syntax or Expo's inlined constants. */
const BABEL_PACKAGES = 'react-native/|@react-native/|@react-native-community/|expo|@expo';
/** Packages that only need converting to CommonJS. */
const ESBUILD_PACKAGES =
  'react-native-|@react-native-(?!community)|@react-navigation|standard-navigation|' +
  '@noble|@reduxjs|immer|jail-monkey|react-redux';

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/native'],
    testMatch: [`**/*.test?(.${platform}).ts`],
    setupFilesAfterEnv: [
      `${SUPPORT_DIRECTORY}/mockNativeModules.ts`,
      `${SUPPORT_DIRECTORY}/setUpTests.ts`,
    ],
    // Babel dominates a cold run, so the preset's transform gets only the files that need it.
    transform: {
      [`/node_modules/(${ESBUILD_PACKAGES}).*\\.(js|tsx?)$`]: `${SUPPORT_DIRECTORY}/esbuildTransformer.js`,
      '^(?!.*/(node_modules|test/native)/).*\\.tsx?$': `${SUPPORT_DIRECTORY}/esbuildTransformer.js`,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${BABEL_PACKAGES}|${ESBUILD_PACKAGES})`,
      '/node_modules/(@react-native/babel-preset|react-native-worklets/plugin)/',
    ],
  };
}

module.exports = {
  globalSetup: `${SUPPORT_DIRECTORY}/startServer.js`,
  globalTeardown: `${SUPPORT_DIRECTORY}/stopServer.js`,
  maxWorkers: 2,
  testTimeout: 120_000,
  projects: ['android', 'ios'].map(createProject),
};

const { transform: presetTransform } = require('jest-expo/jest-preset');

const MAIN_TIME_ZONE = 'Europe/Berlin';
const OTHER_TIME_ZONES = ['Europe/London', 'America/Los_Angeles', 'Asia/Kolkata'];

const [babelTransformer, babelOptions] = presetTransform['\\.[jt]sx?$'];

/** Like Metro, runs the React Compiler on the project's own files. Render counts depend on it. */
const COMPILER_TRANSFORM = {
  '^(?!.*node_modules).*\\.tsx?$': [
    babelTransformer,
    { ...babelOptions, caller: { ...babelOptions.caller, supportsReactCompiler: true } },
  ],
};

/** A test file that names a city, such as `localTime.London.test.ts`, runs only in that time zone. */
function listIgnorePatterns(timeZone) {
  return [MAIN_TIME_ZONE, ...OTHER_TIME_ZONES]
    .filter((otherTimeZone) => otherTimeZone !== timeZone)
    .map((otherTimeZone) => `\\.${otherTimeZone.split('/')[1]}\\.test\\.ts$`);
}

function createProject(timeZone, testPattern) {
  return {
    displayName: timeZone,
    preset: 'jest-expo',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/test/setup.ts'],
    testEnvironment: '<rootDir>/test/timeZoneEnvironment.js',
    testEnvironmentOptions: { timeZone },
    testMatch: [`<rootDir>/${testPattern}`],
    testPathIgnorePatterns: ['/node_modules/', ...listIgnorePatterns(timeZone)],
    transform: COMPILER_TRANSFORM,
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject(MAIN_TIME_ZONE, '{src,test,plugins,scripts}/**/*.test.{ts,tsx}'),
    ...OTHER_TIME_ZONES.map((timeZone) => createProject(timeZone, 'src/domain/**/*.test.ts')),
  ],
};

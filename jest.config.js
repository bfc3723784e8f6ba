// These packages publish untranspiled code or only ES modules.
const TRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@rapideditor/country-coder',
  'htmlparser2',
  'entities',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
];

const commonOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/client/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`],
  clearMocks: true,
};

function createPhoneProject(platform) {
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    // Animation timers must not fire between the steps of a test.
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
    setupFilesAfterEnv: ['<rootDir>/test/setUpPhoneTests.ts'],
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/client/services/device/*.test.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...commonOptions,
      displayName: 'node',
      testEnvironment: 'node',
      transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/client/services/device/'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};

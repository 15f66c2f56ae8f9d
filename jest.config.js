const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dev/dist', '<rootDir>/dist'],
};

function buildPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/screens/*.test.tsx'],
    testPathIgnorePatterns: [platform === 'ios' ? '\\.android\\.' : '\\.ios\\.'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupPhone.ts'],
  };
}

module.exports = {
  // The first screen test of a run compiles React Native.
  testTimeout: 180_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testEnvironment: '<rootDir>/test/support/timeZoneEnvironment.js',
      testMatch: ['<rootDir>/{src,test}/**/*.test.ts'],
      transformIgnorePatterns: ['/node_modules/(?!expo/virtual)'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setupNode.ts'],
    },
    buildPhoneProject('ios'),
    buildPhoneProject('android'),
  ],
};

const pathAlias = { '^@/(.*)$': '<rootDir>/$1' };

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/screens/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/screens/support/setup.ts'],
    // The phone presets resolve uuid to its ES module build, which they do not transform.
    moduleNameMapper: { ...pathAlias, '^uuid$': require.resolve('uuid') },
  };
}

module.exports = {
  // The first screen test in a file also pays for transforming the whole app.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      moduleNameMapper: pathAlias,
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};

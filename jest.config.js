/** Packages that jest-expo does not know to be published as ES modules. */
const esModules = ['moti', 'sonner-native', '@shopify/flash-list'];

function project(platform) {
  const preset = `jest-expo/${platform}`;
  const { transformIgnorePatterns } = require(`${preset}/jest-preset`);
  return {
    preset,
    testMatch: ['<rootDir>/test/phone/**/*.test.ts?(x)'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${esModules.join('|')}|`),
    ),
    setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  // On a cold cache, the first test that renders a route compiles the whole app.
  testTimeout: 600_000,
};

const project = (platform) => {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    moduleNameMapper: { '\\.css$': '<rootDir>/test/support/empty.js', '^@/(.*)$': '<rootDir>/src/$1' },
    transform: { ...transform, '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      '/node_modules/(?!(.*react-native|expo|@expo|@shopify|@point-of-sale|nativewind|standard-navigation|color|uuid|axios|yoga-layout))',
    ],
  };
};

module.exports = {
  projects: ['android', 'ios'].map(project),
  testTimeout: 180_000,
  maxWorkers: 2,
  // A worker that holds the whole app would miss the half second that Jest gives it to exit.
  workerIdleMemoryLimit: '300MB',
};

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  setupFilesAfterEnv: ['<rootDir>/testing/setup.tsx'],
});

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 60_000,
  // The query cache's own timers would hold the process for minutes.
  forceExit: true,
};

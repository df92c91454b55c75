const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // The source, as Metro takes it: Babel cannot find the worklets in the compiled copy.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  setupFilesAfterEnv: ['<rootDir>/testing/setup.tsx'],
});

module.exports = {
  projects: [project('ios'), project('android')],
  // The default leaves one core idle, which on two cores doubles the time.
  maxWorkers: 2,
  testTimeout: 60_000,
};

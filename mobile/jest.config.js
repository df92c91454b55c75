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
  testTimeout: 60_000,
};

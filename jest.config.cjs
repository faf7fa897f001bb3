// The native adapters differ by system, so each test runs once as iOS and once as Android.
module.exports = {
  // React Native loads its components on first use, so a cold cache is filled inside a test.
  testTimeout: 600_000,
  projects: ['ios', 'android'].map((system) => ({
    preset: `jest-expo/${system}`,
    roots: ['<rootDir>/src/services/native'],
    setupFilesAfterEnv: ['<rootDir>/dev/native/jestSetup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify|victory|d3-|internmap|nanoevents))',
    ],
  })),
};

// The native adapters differ by system, so each test runs once as iOS and once as Android.
module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((system) => ({
    preset: `jest-expo/${system}`,
    roots: ['<rootDir>/src/services/native'],
    setupFilesAfterEnv: ['<rootDir>/dev/native/jestSetup.ts'],
    transformIgnorePatterns: ['/node_modules/(?!(@?react-native|@?expo|nanoevents))'],
  })),
};

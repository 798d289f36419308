const unusedModules = require('./scripts/unusedModules');

/** The real routes on jest-expo's two phone presets. Only the device is faked, in tests/phone/support. */
const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: [`<rootDir>/tests/phone/*.test.ts`],
    setupFiles: ['fakeDevice', 'fakeFiles'].map((name) => `<rootDir>/tests/phone/support/${name}.ts`),
    setupFilesAfterEnv: ['<rootDir>/tests/phone/support/failOnWarnings.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@assets/(.*)$': '<rootDir>/assets/$1',
      [unusedModules.source]: 'metro-runtime/src/modules/empty-module',
      '^react-native-worklets$': 'react-native-worklets/lib/module/mock',
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(p-timeout|@shopify|'),
    ),
  };
};

module.exports = {
  projects: ['ios', 'android'].map(project),
  // The first test of a run also transforms the whole app.
  testTimeout: 300_000,
  workerIdleMemoryLimit: '1500MB',
};

const SOURCE = '\\.[jt]sx?$';

/** Every test runs twice: as the iOS app and as the Android app resolve their modules. */
function project(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [untransformed, ...alsoUntransformed] = preset.transformIgnorePatterns;
  const [transformer, babel] = preset.transform[SOURCE];
  return {
    ...preset,
    transform: {
      ...preset.transform,
      [SOURCE]: [transformer, { ...babel, plugins: [require.resolve('./src/testing/importAsRequire.cjs')] }],
    },
    displayName: platform,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.ts?(x)'],
    transformIgnorePatterns: [untransformed.replace('(?!(', '(?!(uuid|'), ...alsoUntransformed],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };

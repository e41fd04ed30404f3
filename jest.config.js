const preset = require('@react-native/jest-preset');

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { ...preset.haste, defaultPlatform: platform },
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    transformIgnorePatterns: [
      'node_modules/(?!(react-native|@react-native|@react-navigation|@openspacelabs|@reduxjs|immer|react-redux))',
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // With an empty cache, the first test of a file also transforms every lazily loaded module.
  testTimeout: 180_000,
};

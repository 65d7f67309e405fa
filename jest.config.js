// These packages publish only ES modules or untranspiled source.
const transformIgnorePatterns = [
  'node_modules/(?!(@?react-native|@react-navigation|@rneui|@dr.pogodin|@reduxjs|immer|react-redux|react-error-boundary|sql-template-tag|uuid))',
];

/** React Native's own renderer, resolving `.ios` or `.android` files as Metro does. */
const phone = os => ({
  displayName: os,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: os, platforms: ['android', 'ios', 'native'] },
  roots: ['<rootDir>/test/native/both', `<rootDir>/test/native/${os}`],
  // The preset's own environment, with a time zone that a test can set.
  testEnvironment: './test/support/zoneEnvironment.ts',
  testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transformIgnorePatterns,
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      roots: ['<rootDir>/test/unit'],
      transformIgnorePatterns,
    },
    phone('android'),
    phone('ios'),
    { displayName: 'release', roots: ['<rootDir>/test/native/release'] },
  ],
};

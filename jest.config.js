// These packages publish only ES modules or untranspiled source.
const transformIgnorePatterns = [
  'node_modules/(?!(@?react-native|@react-navigation|@rneui|@dr.pogodin|@reduxjs|immer|react-redux|react-error-boundary|sql-template-tag|uuid))',
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      roots: ['<rootDir>/test/unit'],
      transformIgnorePatterns,
    },
  ],
};

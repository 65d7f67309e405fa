const [{ transformIgnorePatterns }] = require('../../jest.config').projects;

module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/server'],
  globalSetup: '<rootDir>/test/server/globalSetup.ts',
  testTimeout: 120_000,
  // Each file runs servers with pools of their own, and PostgreSQL takes 100 connections by default.
  maxWorkers: 2,
  transformIgnorePatterns,
};

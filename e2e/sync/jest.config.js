const path = require('node:path');

const APP_DIRECTORY = path.join(__dirname, '../../mobile');

module.exports = {
  testEnvironment: 'node',
  testTimeout: 120_000,
  maxWorkers: 2,
  globalSetup: '<rootDir>/support/globalSetup.ts',
  globalTeardown: '<rootDir>/support/globalTeardown.ts',
  moduleNameMapper: { '^@/(.*)$': path.join(APP_DIRECTORY, 'src/$1') },
  transform: {
    '\\.ts$': ['babel-jest', { configFile: path.join(APP_DIRECTORY, 'babel.config.js') }],
  },
};

module.exports = {
  globalSetup: './support/startServer.js',
  globalTeardown: './support/stopServer.js',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/*.test.js'],
  testTimeout: 120000,
  transform: {},
};

// The worker processes inherit these, so that formatted numbers and local dates
// are the same on every machine.
process.env.LC_ALL = 'en_US.UTF-8';
process.env.TZ = 'UTC';

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/{src,dev,test,__tests__}/**/*.test.ts?(x)'],
  // With a cold cache, the first render transforms React Native's lazily
  // required modules.
  testTimeout: 60_000,
  // Any limit also makes Jest use a worker process on a machine with two cores.
  workerIdleMemoryLimit: '1GB',
  resolver: 'react-native-reanimated/jest/resolver',
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|@exodus|@gorhom|lucide-react-native|standard-navigation|d3-|internmap|nanoevents|uuid))',
  ],
};

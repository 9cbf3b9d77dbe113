const {
  configureReanimatedLogger,
  ReanimatedLogLevel,
  setUpTests,
} = require('react-native-reanimated');

setUpTests();
// @gorhom/bottom-sheet passes dependency arrays, for which Reanimated logs a
// warning.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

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
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  default: require('./IosModal').IosModal,
}));

// Without native views, the bottom sheet cannot find its scroll view's handle.
const { warn } = console;
console.warn = (message, ...details) => {
  if (message !== "Couldn't find the scrollable node handle id!") {
    warn(message, ...details);
  }
};

// The mocks that these native libraries ship for jest.
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: require('./standIns/TestModal').TestModal,
}));

// expo-video ships no mock.
jest.mock('expo-video', () => ({
  useVideoPlayer: jest.fn(() => ({ play: jest.fn(), addListener: () => ({ remove: jest.fn() }) })),
  VideoView: () => null,
}));

// The default of 1 s is shorter than a screen's first render on a busy machine.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 10_000 });

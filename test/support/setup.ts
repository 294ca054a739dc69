import 'react-native-gesture-handler/jestSetup';

// React's development build captures a stack trace for every element, and Jest raises Node's limit of 10 frames to 100.
Error.stackTraceLimit = 10;

// The database and the sync engine update screens from outside React, so tests wait for results instead of using act.
beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));

jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-vector-icons/ionicons', () => ({ Ionicons: () => null }));
jest.mock('react-native/Libraries/Modal/Modal', () => ({ default: jest.requireActual('./FakeModal').FakeModal }));
// FlashList renders no rows without a measured layout.
jest.mock('@shopify/flash-list', () => ({ FlashList: jest.requireActual('react-native').FlatList }));

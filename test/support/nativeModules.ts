// Each library's own Jest mock, where it has one, and the least that stands in for the others.
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));

jest.mock('expo-network', () => jest.requireActual('@/test/support/radio').expoNetwork);

jest.mock('expo-camera', () => jest.requireActual('@/test/support/camera').expoCamera);
jest.mock('expo-image-picker', () => jest.requireActual('@/test/support/camera').expoImagePicker);
jest.mock(
  'expo-image-manipulator',
  () => jest.requireActual('@/test/support/camera').expoImageManipulator,
);

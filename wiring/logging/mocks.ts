jest.mock('expo-camera', () => jest.requireActual('@/test/support/camera').expoCamera);
jest.mock('expo-image-picker', () => jest.requireActual('@/test/support/camera').expoImagePicker);
jest.mock(
  'expo-image-manipulator',
  () => jest.requireActual('@/test/support/camera').expoImageManipulator,
);

// Not needed once these lines are in test/, which is not type-checked.
declare const jest: {
  mock: (name: string, factory: () => unknown) => void;
  requireActual: (name: string) => Record<string, unknown>;
};
export {};

/* global jest */
// Stand-ins for the native side, which test/android-app.ts drives.
process.env.NATIVEWIND_OS = 'android';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation/src/ScreenOrientation.types'),
  getOrientationAsync: async () => 1,
}));
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { requestCameraPermissionsAsync: jest.fn(), getCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-sensors', () => require('./mock-sensors').mockSensors());
jest.mock('@/services/bundled-files.service', () => ({
  bundledFiles: require('../scripts/disk-reader').diskReader,
}));
// The browser tests cover the drawn sky.
jest.mock('@/screens/sky/SkyCanvas', () => ({ SkyCanvas: () => null }));

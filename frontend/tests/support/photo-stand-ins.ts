import { camera as mockCamera, resetCamera } from './test-camera';

beforeEach(resetCamera);

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: mockCamera.isAllowed }),
  launchCameraAsync: (options: object) => mockCamera.open('camera', options),
  launchImageLibraryAsync: (options: object) => mockCamera.open('library', options),
  // A process that is killed for memory has stored no request codes, so nothing is ever pending.
  getPendingResultAsync: async () => null,
}));
jest.mock('@/src/services/photos/photo-picker', () => ({
  get photoPicker() {
    const { PhonePicker } = jest.requireActual('@/src/services/photos/photo-picker');
    return (mockCamera.service ??= new PhonePicker());
  },
}));
jest.mock('expo-image', () => {
  const actual = jest.requireActual('expo-image');
  actual.Image.loadAsync = (uri: string, options: never) => mockCamera.load(uri, options);
  return actual;
});
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: (source: never) => mockCamera.manipulate(source) },
}));
jest.mock('expo-file-system', () => require('./test-camera').fileSystem);
jest.mock('react-native-blob-util', () => ({
  ios: { excludeFromBackupKey: jest.fn(async () => undefined) },
}));
jest.mock('@/src/services/restart-app', () => ({ restartApp: jest.fn(async () => undefined) }));

import { camera as mockCamera, resetCamera } from './test-camera';

beforeEach(resetCamera);

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: mockCamera.isAllowed }),
  launchCameraAsync: () => mockCamera.open(1),
  launchImageLibraryAsync: ({ selectionLimit }: { selectionLimit: number }) =>
    mockCamera.open(selectionLimit),
  getPendingResultAsync: async () => mockCamera.takePending(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: (source: never) => mockCamera.manipulate(source) },
}));
jest.mock('expo-file-system', () => require('./test-camera').fileSystem);

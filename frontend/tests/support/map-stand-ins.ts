// Mapbox's own JavaScript runs, over its own stand-ins for the native modules.
import '@rnmapbox/maps/setup-jest';
import { NativeModules } from 'react-native';

// Both native modules have these two events, which the stand-ins lack.
Object.assign(NativeModules.RNMBXModule.EventTypes, {
  CameraChanged: 'camerachanged',
  MapLoadingError: 'maploadingerror',
});

jest.mock('@/src/services/mapbox-token', () => ({ mapboxToken: jest.fn(() => 'pk.test') }));
jest.mock('@/src/services/base-style', () => ({ baseStyleAnswers: jest.fn(async () => false) }));

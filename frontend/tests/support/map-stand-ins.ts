// Mapbox's own JavaScript runs, over its own stand-ins for the native modules.
import '@rnmapbox/maps/setup-jest';

jest.mock('@/src/services/mapbox-token', () => ({ mapboxToken: jest.fn(() => 'pk.test') }));

jest.mock('react-native-pdf', () => ({ __esModule: true, default: 'Pdf' }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => undefined) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

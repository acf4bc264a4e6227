import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';
import { ios as prompts } from './permission-prompts/en.json';

const LANGUAGES = ['en', 'es', 'it', 'uk', 'el'];
const GROUND = '#050A12';
// An organization that publishes the app does so under an id of its own.
const appId = process.env.APP_ID || 'org.roadinspect.app';
const buildNumber = Number(process.env.APP_BUILD_NUMBER || 1);

// Gradle and Xcode both run this command for the JavaScript of a release build.
const isReleaseBuild =
  process.argv.includes('export:embed') && process.env.NODE_ENV === 'production';
if (isReleaseBuild && !process.env.EXPO_PUBLIC_MAPBOX_TOKEN?.startsWith('pk.'))
  throw new Error(
    'This build would have no map. Set EXPO_PUBLIC_MAPBOX_TOKEN to a public Mapbox token (pk.…): see docs/phone-builds.md.',
  );

const config: ExpoConfig = {
  name: 'Road Inspect',
  slug: 'road-inspect',
  scheme: 'roadinspect',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  backgroundColor: GROUND,
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, `./permission-prompts/${language}.json`]),
  ),
  ios: {
    bundleIdentifier: appId,
    buildNumber: String(buildNumber),
    supportsTablet: true,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      RCTAsyncStorageExcludeFromBackup: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: prompts.NSLocalNetworkUsageDescription,
    },
  },
  android: {
    package: appId,
    versionCode: buildNumber,
    // Unsent reports and cached records belong to the organization, not in a personal cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: GROUND,
    },
    // Libraries ask for these, and the app uses neither.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    './config-plugins/android.ts',
    'expo-router',
    'expo-font',
    'expo-video',
    '@rnmapbox/maps',
    '@react-native-community/datetimepicker',
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 112, backgroundColor: GROUND },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: prompts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: prompts.NSCameraUsageDescription,
        photosPermission: prompts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
  ],
  experiments: { typedRoutes: true },
};

export default config;

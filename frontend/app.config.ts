import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';

const config: ExpoConfig = {
  name: 'Road Inspect',
  slug: 'road-inspect',
  scheme: 'roadinspect',
  version,
  userInterfaceStyle: 'automatic',
  backgroundColor: '#050A12',
  ios: { bundleIdentifier: 'org.roadinspect.app', supportsTablet: true },
  android: { package: 'org.roadinspect.app' },
  web: { bundler: 'metro', output: 'single' },
  plugins: ['expo-router', 'expo-secure-store', 'expo-localization', 'expo-font'],
  experiments: { typedRoutes: true },
};

export default config;

import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGES } from '@road-inspect/domain';
import { AndroidConfig, type ExportedConfig } from 'expo/config-plugins';
import { expect, test } from 'vitest';
import withAndroidFixes from '@/config-plugins/android';
import { SPLASH_LOGO_WIDTH } from '@/src/theme/logo-shapes';
import { scratchFolder } from '../../../backend/tests/support/scratch';
import { FRONTEND, packageFile } from '../../../scripts/lib/run';

function expo(...args: string[]) {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
    EXPO_PUBLIC_MAPBOX_TOKEN: '',
    APP_ID: 'gr.roads.field',
    NODE_ENV: undefined,
  };
  const command = [packageFile('expo', 'bin/cli'), ...args];
  return execFileSync(process.execPath, command, {
    cwd: FRONTEND,
    env,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** What Expo's config plugins would write into the native projects. */
const config = JSON.parse(expo('config', '--type', 'introspect', '--json'));
const { ios, android } = config._internal.modResults;

test('the phone builds ask only for what the app uses, and say why in every language', () => {
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual([
    'gr.roads.field',
    'gr.roads.field',
  ]);
  expect(config.plugins).toContainEqual([
    'expo-splash-screen',
    expect.objectContaining({ imageWidth: SPLASH_LOGO_WIDTH }),
  ]);
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);

  const asked = Object.keys(ios.infoPlist)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();
  expect(asked.join(' ').replaceAll('UsageDescription', '')).toBe(
    'NSCamera NSLocalNetwork NSLocationWhenInUse NSPhotoLibrary',
  );
  for (const language of LANGUAGES) {
    const prompts = JSON.parse(readFileSync(join(FRONTEND, config.locales[language]), 'utf8')).ios;
    expect(Object.keys(prompts).sort()).toEqual(asked);
    for (const key of asked) expect(prompts[key] === ios.infoPlist[key]).toBe(language === 'en');
  }

  const granted = (android.manifest.manifest['uses-permission'] as { $: Record<string, string> }[])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
  expect(granted).toContain('android.permission.ACCESS_FINE_LOCATION');
  expect(granted.join()).not.toMatch(/BACKGROUND|RECORD_AUDIO|FOREGROUND_SERVICE|ALERT_WINDOW/);
});

test("Android keeps its activity through a change of text size, makes no backup, and trusts the phone's authorities", async () => {
  const [application] = android.manifest.manifest.application;
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(android.manifest).$;
  expect(activity['android:configChanges']!.split('|')).toEqual(
    expect.arrayContaining(['fontScale', 'density', 'locale', 'orientation', 'uiMode']),
  );
  expect(application.$).toMatchObject({
    'android:allowBackup': 'false',
    'android:networkSecurityConfig': '@xml/network_security_config',
  });

  // Introspection writes no files.
  const platformProjectRoot = await scratchFolder();
  const { mods } = withAndroidFixes({ name: 'test', slug: 'test' }) as ExportedConfig;
  await mods!.android!.dangerous!({ modRequest: { platformProjectRoot } } as never);
  const rulesOf = (build: string) =>
    readFileSync(
      join(platformProjectRoot, 'app/src', build, 'res/xml/network_security_config.xml'),
      'utf8',
    );
  expect(rulesOf('main')).toMatch(/cleartextTrafficPermitted="false".*src="system".*src="user"/s);
  expect(rulesOf('debug')).toContain('cleartextTrafficPermitted="true"');
});

test('iOS turns to landscape, and keeps what is stored out of iCloud', () => {
  expect(ios.infoPlist.UISupportedInterfaceOrientations).toContain(
    'UIInterfaceOrientationLandscapeLeft',
  );
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test('a release build with no Mapbox token fails, and says what to set', async () => {
  const output = join(await scratchFolder(), 'index.bundle');
  expect(() =>
    expo('export:embed', '--platform', 'android', '--dev', 'false', '--bundle-output', output),
  ).toThrow(/would have no map. Set EXPO_PUBLIC_MAPBOX_TOKEN/);
});
